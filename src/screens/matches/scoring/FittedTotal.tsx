import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing } from 'react-native';
import styled from 'styled-components/native';
import { AppText, getLineHeight } from '../../../components/AppText';
import { animateValue, useAnimatedNumber, useReducedMotion } from '../../../components/motion';
import { formatNumber } from '../../../formatters/format';

const MAX_STEP_COUNT = 5;
const ROLL = { to: 0, duration: 450, easing: Easing.out(Easing.cubic) };
const TEXT_PROPS = {
  weight: 'bold',
  color: 'onScoreTile',
  align: 'center',
  isNumeric: true,
  allowFontScaling: false,
} as const;

const Window = styled.View`
  align-self: stretch;
  overflow: hidden;
`;

const EarlierValues = styled.View`
  position: absolute;
  right: 0;
  bottom: 100%;
  left: 0;
`;

/** Returns the values that a count passes, from `from` up to but without `to`. */
function listSteps(from: number, to: number): number[] {
  const stepCount = Math.min(MAX_STEP_COUNT, Math.abs(to - from));
  return Array.from({ length: stepCount }, (_, index) =>
    Math.round(from + ((to - from) * index) / stepCount),
  );
}

interface FittedTotalProps {
  total: number;
  /** The caller fits it to the tile, so the text does not scale. */
  size: number;
}

/** Rolls through `steps` like an odometer. It runs on the UI thread, and renders once. */
function RollingTotal({
  total,
  size,
  steps,
}: FittedTotalProps & { steps: number[] }): ReactElement {
  const offset = useAnimatedNumber(steps.length * getLineHeight(size, null));
  useEffect(() => animateValue(offset, ROLL), [offset]);
  return (
    <Animated.View style={{ transform: [{ translateY: offset }] }}>
      <EarlierValues aria-hidden>
        <AppText {...TEXT_PROPS} size={size}>
          {steps.map(formatNumber).join('\n')}
        </AppText>
      </EarlierValues>
      <AppText {...TEXT_PROPS} size={size}>
        {formatNumber(total)}
      </AppText>
    </Animated.View>
  );
}

/** A total that counts to its new value, except under reduced motion. */
export function FittedTotal({ total, size }: FittedTotalProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [count, setCount] = useState({ from: total, to: total });
  if (count.to !== total) setCount({ from: count.to, to: total });
  if (isMotionReduced || count.from === total) {
    return (
      <AppText {...TEXT_PROPS} size={size}>
        {formatNumber(total)}
      </AppText>
    );
  }
  return (
    <Window>
      <RollingTotal key={total} total={total} size={size} steps={listSteps(count.from, total)} />
    </Window>
  );
}
