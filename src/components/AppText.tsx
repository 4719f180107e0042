import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';
import styled from 'styled-components/native';
import type { AppTheme, ColorName } from '../theme/themes';

type FontWeight = keyof AppTheme['fonts'];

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
  $weight: FontWeight;
  $color: ColorName;
  $align: string;
  $isNumeric: boolean;
}>`
  font-family: ${({ theme, $weight }) => theme.fonts[$weight]};
  font-size: ${({ $size }) => $size}px;
  line-height: ${({ $size }) => Math.round($size * ($size > 20 ? 1.22 : 1.35))}px;
  color: ${({ theme, $color }) => theme.colors[$color]};
  text-align: ${({ $align }) => $align};
  flex-shrink: ${({ $isNumeric }) => ($isNumeric ? 0 : 1)};
  ${({ $isNumeric }) => ($isNumeric ? 'font-variant: tabular-nums;' : '')}
`;

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  weight,
  size,
  align = 'left',
  isNumeric = false,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <StyledText
      $size={size ?? VARIANTS[variant].size}
      $weight={weight ?? VARIANTS[variant].weight}
      $color={color}
      $align={align}
      $isNumeric={isNumeric}
      maxFontSizeMultiplier={2}
      {...textProps}
    />
  );
}
