import { getContrast, MIN_TEXT_CONTRAST } from '../../tests/support/contrast';
import { PLAYER_COLORS } from '../domain/roster/colors';
import { darkTheme, lightTheme } from './themes';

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
const BAR_COLORS = ['accent', 'tieFill', 'borderStrong'];
const MIN_GRAPHIC_CONTRAST = 3;
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => FILL_COLORS.map((fill) => [text, fill])),
  ['onPrimary', 'primary'],
  ['onPrimary', 'textPrimary'],
  ['onColor', 'toastFill'],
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

  test.each(BAR_COLORS)('has a %s bar that reaches 3:1 on a card', (name) => {
    expect(getContrast(colors[name], colors.surface)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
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
