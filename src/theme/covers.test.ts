import { COVER_GRADIENTS } from './covers';
import { lightTheme } from './themes';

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

test.each(Object.entries(COVER_GRADIENTS))(
  'secondary text reaches 4.5:1 on the %s ground',
  (_name, { textSafe, dark }) => {
    const contrasts = [textSafe, dark].map((stop) =>
      getContrast(lightTheme.colors.onColorSecondary, stop),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);
