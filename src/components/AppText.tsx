import { weakMapMemoize } from '@reduxjs/toolkit';
import type { ReactElement } from 'react';
import {
  PixelRatio,
  Platform,
  StyleSheet,
  Text,
  type TextProps,
  type TextStyle,
} from 'react-native';
import { useTheme } from 'styled-components/native';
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

// Memoized instead of styled, because a screen has about a hundred texts in a dozen styles.
const getTextStyle = weakMapMemoize(
  (
    fontFamily: string,
    fontSize: number,
    lineHeight: number,
    color: string,
    textAlign: TextStyle['textAlign'],
    isNumeric: boolean,
  ): TextStyle =>
    StyleSheet.create({
      text: {
        fontFamily,
        fontSize,
        lineHeight,
        color,
        textAlign,
        ...(isNumeric ? { flexShrink: 0, fontVariant: ['tabular-nums'] } : { flexShrink: 1 }),
      },
    }).text,
);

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
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, fonts } = useTheme();
  const fontSize = size ?? VARIANTS[variant].size;
  const maxFontScale = textProps.allowFontScaling === false ? null : maxFontSizeMultiplier;
  const textStyle = getTextStyle(
    fonts[weight ?? VARIANTS[variant].weight],
    fontSize,
    getLineHeight(fontSize, maxFontScale),
    colors[color],
    align,
    isNumeric,
  );
  return (
    <Text
      {...textProps}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={style ? [textStyle, style] : textStyle}
    />
  );
}
