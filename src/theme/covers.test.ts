import { getContrast, MIN_TEXT_CONTRAST } from '../../tests/support/contrast';
import { COVER_GRADIENTS } from './covers';
import { lightTheme } from './themes';

test.each(Object.entries(COVER_GRADIENTS))(
  'secondary text reaches 4.5:1 on the %s ground',
  (_name, { textSafe, dark }) => {
    const contrasts = [textSafe, dark].map((stop) =>
      getContrast(lightTheme.colors.onColorSecondary, stop),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);
