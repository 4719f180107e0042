import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';

const START = { x: 0, y: 0 };
const ENDS = { header: { x: 1, y: 0 }, action: { x: 1, y: 1 } };

/** Fills its parent, behind the parent's other children. */
export function GradientFill({ name }: { name: keyof typeof ENDS }): ReactElement {
  const { gradients } = useTheme();
  return (
    <LinearGradient
      colors={gradients[name]}
      start={START}
      end={ENDS[name]}
      style={StyleSheet.absoluteFill}
    />
  );
}
