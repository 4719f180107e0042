import { useLayoutEffect, useRef } from 'react';
import type { GestureResponderEvent, Role } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_RADIUS = 40;
// Two presses this close hit different controls only if the layout has moved between them.
const SAME_POINT_RADIUS = 8;

/** One control with one label. A new label makes it another control, such as "Save anyway". */
interface Control {
  label: string;
  hint: string | undefined;
  role: Role | undefined;
  isMounted: boolean;
  /** The `index` of the last press before the control appeared. */
  precedingPressIndex: number | undefined;
}

interface Press {
  index: number;
  control: Control;
  time: number;
  x: number;
  y: number;
}

// Shared by all controls, since the two taps of a double tap can hit different ones.
let lastPress: Press | null = null;

/** A label can report a value that each press changes, as a counter's does; its hint stays. */
function hasSameAction(first: Control, second: Control): boolean {
  return first.label === second.label || (!!first.hint && first.hint === second.hint);
}

/** Small for neighbors that are pressed in quick succession on purpose, such as keys or checkboxes. */
function getSecondTapRadius({ control }: Press, firstPress: Press): number {
  const hasAppeared =
    control.precedingPressIndex === firstPress.index || !firstPress.control.isMounted;
  const areRadioButtons = control.role === 'radio' && firstPress.control.role === 'radio';
  return hasAppeared || areRadioButtons ? DOUBLE_TAP_RADIUS : SAME_POINT_RADIUS;
}

/** True if `press` hits a control that `firstPress` has mounted or moved under the finger. */
function isSecondTap(press: Press, firstPress: Press): boolean {
  const distance = Math.hypot(press.x - firstPress.x, press.y - firstPress.y);
  return (
    !hasSameAction(press.control, firstPress.control) &&
    Math.abs(press.time - firstPress.time) < DOUBLE_TAP_INTERVAL_MS &&
    distance < getSecondTapRadius(press, firstPress)
  );
}

type PressHandler = (event: GestureResponderEvent) => void;

/** Returns `onPress`, except that it ignores the rest of a double tap on another control. */
export function useGuardedPress(
  label: string,
  onPress?: PressHandler | null,
  hint?: string,
  role?: Role,
): PressHandler {
  const controlRef = useRef<Control>(null);
  useLayoutEffect(() => {
    const control = { label, hint, role, isMounted: true, precedingPressIndex: lastPress?.index };
    controlRef.current = control;
    return () => {
      control.isMounted = false;
    };
  }, [label, hint, role]);

  // A press by a screen reader can come without a position.
  return (event?: GestureResponderEvent) => {
    const control = controlRef.current;
    if (control && event?.nativeEvent) {
      const { pageX: x, pageY: y } = event.nativeEvent;
      // The event's own time, since a slow render after the first tap delays this handler.
      const press = { index: (lastPress?.index ?? 0) + 1, control, time: event.timeStamp, x, y };
      if (lastPress && isSecondTap(press, lastPress)) return;
      lastPress = press;
    }
    onPress?.(event as GestureResponderEvent);
  };
}
