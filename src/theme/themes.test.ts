import { PLAYER_COLORS } from '../domain/roster/colors';
import { darkTheme, lightTheme } from './themes';

const MIN_TEXT_CONTRAST = 4.5;

// Relative luminance and contrast ratio, as defined by WCAG 2.
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS = [
  'textPrimary',
  'textSecondary',
  'textMuted',
  'accent',
  'errorText',
  'successText',
  'warningText',
];
const FILL_COLORS = ['background', 'surface', 'surfaceMuted', 'accentTint'];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => FILL_COLORS.map((fill) => [text, fill])),
  ['onPrimary', 'primary'],
  ['onPrimary', 'textPrimary'],
  ['errorText', 'errorFill'],
  ['warningText', 'warningFill'],
  ['successText', 'successFill'],
  ['onLightFill', 'lightFill'],
  ['onLightFill', 'trophy'],
  ['onColor', 'winFill'],
  ['textPrimary', 'surfaceRaised'],
];

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, { colors, gradients }) => {
  test('has text colors that reach 4.5:1 on their fills', () => {
    expect(
      COLOR_PAIRS.filter(
        ([text, fill]) => getContrast(colors[text], colors[fill]) < MIN_TEXT_CONTRAST,
      ),
    ).toEqual([]);
  });

  test('has text that reaches 4.5:1 on every gradient stop', () => {
    const stops = [...gradients.header, ...gradients.action];
    expect(
      stops.filter((stop) => getContrast(colors.onColorSecondary, stop) < MIN_TEXT_CONTRAST),
    ).toEqual([]);
  });

  test('has text that reaches 4.5:1 on every player color', () => {
    expect(
      PLAYER_COLORS.filter((color) => getContrast(colors.onColor, color) < MIN_TEXT_CONTRAST),
    ).toEqual([]);
  });
});
