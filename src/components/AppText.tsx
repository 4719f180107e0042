import type { ReactElement } from 'react';
import { PixelRatio, Platform, type TextProps } from 'react-native';
import styled from 'styled-components/native';
import type { AppTheme, ColorName } from '../theme/themes';

type FontWeight = keyof AppTheme['fonts'];

const MAX_FONT_SCALE = 2;

const VARIANTS = {
  caption: { size: 12, weight: 'regular' },
  small: { size: 13, weight: 'regular' },
  body: { size: 15, weight: 'regular' },
  label: { size: 15, weight: 'semibold' },
  heading: { size: 17, weight: 'bold' },
  title: { size: 20, weight: 'bold' },
  display: { size: 26, weight: 'bold' },
} as const;

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  weight?: FontWeight;
  /** Overrides the variant's size, for text that is fitted to its container. */
  size?: number;
  align?: 'left' | 'center' | 'right';
  /** Uses tabular figures. */
  isNumeric?: boolean;
}

const StyledText = styled.Text<{
  $size: number;
  $lineHeight: number;
  $weight: FontWeight;
  $color: ColorName;
  $align: string;
  $isNumeric: boolean;
}>`
  font-family: ${({ theme, $weight }) => theme.fonts[$weight]};
  font-size: ${({ $size }) => $size}px;
  line-height: ${({ $lineHeight }) => $lineHeight}px;
  color: ${({ theme, $color }) => theme.colors[$color]};
  text-align: ${({ $align }) => $align};
  flex-shrink: ${({ $isNumeric }) => ($isNumeric ? 0 : 1)};
  ${({ $isNumeric }) => ($isNumeric ? 'font-variant: tabular-nums;' : '')}
`;

/** Android limits the font size to `maxFontScale`, but scales the line height without limit. */
export function getLineHeight(fontSize: number, maxFontScale: number | null): number {
  const lineHeight = Math.round(fontSize * (fontSize > 20 ? 1.22 : 1.35));
  if (Platform.OS !== 'android' || !maxFontScale) return lineHeight;
  return lineHeight * Math.min(1, maxFontScale / PixelRatio.getFontScale());
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  weight,
  size,
  align = 'left',
  isNumeric = false,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  ...textProps
}: AppTextProps): ReactElement {
  const fontSize = size ?? VARIANTS[variant].size;
  const maxFontScale = textProps.allowFontScaling === false ? null : maxFontSizeMultiplier;
  return (
    <StyledText
      $size={fontSize}
      $lineHeight={getLineHeight(fontSize, maxFontScale)}
      $weight={weight ?? VARIANTS[variant].weight}
      $color={color}
      $align={align}
      $isNumeric={isNumeric}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...textProps}
    />
  );
}
