import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useGuardedPress } from './useGuardedPress';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'aria-label'> {
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
}

const PRESSED_STYLE = { opacity: 0.6 };
const DISABLED_STYLE = { opacity: 0.4 };

/** The base of every control: it has a label, pressed and disabled states, and a double tap guard. */
export function Touchable({ style, onPress, ...props }: TouchableProps): ReactElement {
  const handlePress = useGuardedPress(
    props['aria-label'],
    onPress,
    props.accessibilityHint,
    props.role,
  );
  // A busy control is disabled too, but its label and spinner must stay legible.
  const isDimmed = props.disabled && !props['aria-busy'];
  return (
    <Pressable
      role="button"
      {...props}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE, isDimmed && DISABLED_STYLE]}
    />
  );
}
