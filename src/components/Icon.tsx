import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { weakMapMemoize } from '@reduxjs/toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, Text, type StyleProp, type TextStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '../theme/themes';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

const getGlyphStyle = weakMapMemoize(
  (fontSize: number, color: string): TextStyle =>
    StyleSheet.create({
      glyph: { fontFamily: MaterialCommunityIcons.getFontFamily(), fontSize, color },
    }).glyph,
);

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

/** Draws the glyph itself: the font loads at start, and the library's component checks it per icon. */
export function Icon({ name, size = 22, color = 'textSecondary', style }: IconProps): ReactElement {
  const glyphStyle = getGlyphStyle(size, useTheme().colors[color]);
  return (
    <Text aria-hidden allowFontScaling={false} style={style ? [glyphStyle, style] : glyphStyle}>
      {String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]))}
    </Text>
  );
}
