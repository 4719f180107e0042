import { render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { lightTheme } from '../theme/themes';
import { AppText } from './AppText';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['android', 15],
  ['ios', 20],
])(
  'at twice the font size, text that is limited to 1.5 gets on %s a line height of %i',
  (platform, lineHeight) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(2);

    render(
      <ThemeProvider theme={lightTheme}>
        <AppText maxFontSizeMultiplier={1.5}>Ana</AppText>
      </ThemeProvider>,
    );

    expect(screen.getByText('Ana')).toHaveStyle({ lineHeight });
  },
);
