import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'aria-label'> {
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
}

const PRESSED_STYLE = { opacity: 0.6 };
const DISABLED_STYLE = { opacity: 0.4 };

/** The base of every control: it requires a label and shows pressed and disabled states. */
export function Touchable({ style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE, props.disabled && DISABLED_STYLE]}
    />
  );
}
