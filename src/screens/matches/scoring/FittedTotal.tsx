import { useEffect, useRef, type ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { formatNumber } from '../../../formatters/format';
import { AppText } from '../../../components/AppText';

/** A total that pulses when it changes. The caller fits `size` to the tile, so it does not scale. */
export function FittedTotal({ total, size }: { total: number; size: number }): ReactElement {
  const scale = useSharedValue(1);
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const lastTotal = useRef(total);

  useEffect(() => {
    if (lastTotal.current === total) return;
    lastTotal.current = total;
    scale.set(withSequence(withTiming(1.12, { duration: 110 }), withTiming(1, { duration: 160 })));
  }, [scale, total]);

  return (
    <Animated.View style={style}>
      <AppText size={size} weight="bold" color="onScoreTile" isNumeric allowFontScaling={false}>
        {formatNumber(total)}
      </AppText>
    </Animated.View>
  );
}
