import { useState, useSyncExternalStore } from 'react';
import { AccessibilityInfo, Animated, type ScrollViewProps } from 'react-native';

const listeners = new Set<() => void>();
let isMotionReduced = false;

function updateMotionSetting(isReduced: boolean): void {
  isMotionReduced = isReduced;
  for (const listener of listeners) listener();
}

// Read at start, since the answer is asynchronous and the first animation must already have it.
void AccessibilityInfo.isReduceMotionEnabled().then(updateMotionSetting);
AccessibilityInfo.addEventListener('reduceMotionChanged', updateMotionSetting);

function subscribeToMotionSetting(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function useReducedMotion(): boolean {
  return useSyncExternalStore(subscribeToMotionSetting, () => isMotionReduced);
}

export function useAnimatedNumber(initialValue: number): Animated.Value {
  return useState(() => new Animated.Value(initialValue))[0];
}

interface Transition extends Pick<Animated.TimingAnimationConfig, 'duration' | 'easing'> {
  from?: number;
  to: number;
}

/** Runs on the UI thread. Under reduced motion, `value` is set at once. */
export function animateValue(
  value: Animated.Value,
  { from, to, ...timing }: Transition,
  onEnd?: () => void,
): void {
  if (isMotionReduced) {
    value.setValue(to);
    onEnd?.();
    return;
  }
  if (from !== undefined) value.setValue(from);
  Animated.timing(value, { ...timing, toValue: to, useNativeDriver: true }).start(
    ({ finished }) => {
      if (finished) onEnd?.();
    },
  );
}

/**
 * Follows an `Animated.ScrollView` on the UI thread, to keep a header or a column in view.
 * Only the first render's `listener` is used.
 */
export function useScrollOffset(listener?: () => void): {
  offsetX: Animated.Value;
  onScroll: ScrollViewProps['onScroll'];
} {
  return useState(() => {
    const offsetX = new Animated.Value(0);
    const mapping = [{ nativeEvent: { contentOffset: { x: offsetX } } }];
    return { offsetX, onScroll: Animated.event(mapping, { useNativeDriver: true, listener }) };
  })[0];
}
