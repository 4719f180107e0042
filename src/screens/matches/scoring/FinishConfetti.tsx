import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, StyleSheet, useWindowDimensions, View } from 'react-native';
import { animateValue, useAnimatedNumber, useReducedMotion } from '../../../components/motion';
import { useServices } from '../../../containers/ServicesContext';
import type { Match } from '../../../domain/records/match';
import { getPartTimestamp } from '../../../domain/records/parts';
import { PLAYER_COLORS } from '../../../domain/roster/colors';

const MAX_RESULT_AGE_MS = 2_000;
const PIECE_COUNT = 28;
const FALL = { to: 1, duration: 1_600, easing: Easing.in(Easing.quad) };
// The R2 low-discrepancy sequence scatters the pieces evenly.
const [X_STEP, SPEED_STEP] = [0.754878, 0.56984];
const LAYER_STYLE = { pointerEvents: 'none', overflow: 'hidden' } as const;
const PIECE_STYLE = {
  position: 'absolute',
  top: -16,
  width: 8,
  height: 13,
  borderRadius: 2,
} as const;

function Piece({ index, progress }: { index: number; progress: Animated.Value }): ReactElement {
  const { width, height } = useWindowDimensions();
  const speed = 0.4 + 0.6 * ((index * SPEED_STEP) % 1);
  const angles = [index * 67, index * 67 + speed * 900].map((angle) => `${angle}deg`);
  const fallStyle = {
    opacity: progress.interpolate({ inputRange: [0, 0.75, 1], outputRange: [1, 1, 0] }),
    transform: [
      {
        translateY: progress.interpolate({ inputRange: [0, 1], outputRange: [0, speed * height] }),
      },
      { rotate: progress.interpolate({ inputRange: [0, 1], outputRange: angles }) },
    ],
  };
  const left = ((index * X_STEP) % 1) * width;
  const backgroundColor = PLAYER_COLORS[index % PLAYER_COLORS.length];
  return <Animated.View style={[PIECE_STYLE, { left, backgroundColor }, fallStyle]} />;
}

function Confetti(): ReactElement {
  const progress = useAnimatedNumber(0);
  useEffect(() => animateValue(progress, FALL), [progress]);
  return (
    <View aria-hidden testID="confetti" style={[StyleSheet.absoluteFill, LAYER_STYLE]}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <Piece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

/** Falls once over a screen that opens right after its match was won. */
export function FinishConfetti({ match }: { match: Match }): ReactElement | null {
  const { getNow } = useServices();
  const isMotionReduced = useReducedMotion();
  const [isJustWon] = useState(
    () =>
      match.winnerParticipantIds.length > 0 &&
      Math.abs(getNow() - getPartTimestamp(match, 'result')) < MAX_RESULT_AGE_MS,
  );
  return isJustWon && !isMotionReduced ? <Confetti /> : null;
}
