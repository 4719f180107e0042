import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';

const START = { x: 0, y: 0 };
const HORIZONTAL = { x: 1, y: 0 };
const DIAGONAL = { x: 1, y: 1 };
const ENDS = { header: HORIZONTAL, shade: HORIZONTAL, action: DIAGONAL, tile: DIAGONAL };

interface GradientFillProps {
  name: keyof typeof ENDS;
  /** Shows through a translucent gradient. */
  backgroundColor?: string;
}

/** Fills its parent, behind the parent's other children. */
export function GradientFill({ name, backgroundColor }: GradientFillProps): ReactElement {
  const { gradients } = useTheme();
  return (
    <LinearGradient
      colors={gradients[name]}
      start={START}
      end={ENDS[name]}
      style={[StyleSheet.absoluteFill, { backgroundColor }]}
    />
  );
}
