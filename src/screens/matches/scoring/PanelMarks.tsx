import { useEffect, useState, type ReactElement } from 'react';
import { Animated } from 'react-native';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { Row } from '../../../components/layout';
import { animateValue, useAnimatedNumber } from '../../../components/motion';
import { formatOrdinal } from '../../../formatters/format';

export const PANEL_TEXT_PROPS = {
  color: 'onColor',
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.4,
} as const;

/** Surrounds the panel of whoever is to play. */
export const PanelRing = styled.View`
  position: absolute;
  top: -4px;
  right: -4px;
  bottom: -4px;
  left: -4px;
  border: 2px solid ${({ theme }) => theme.colors.textPrimary};
  border-radius: ${({ theme }) => theme.radii.card + 4}px;
`;

export const ScoreTile = styled.View`
  align-items: center;
  justify-content: center;
  border-radius: ${({ theme }) => theme.radii.tile}px;
  background-color: ${({ theme }) => theme.colors.scoreTile};
`;

const Pill = styled(Row)`
  flex-shrink: 1;
  padding: 1px 6px;
  border-radius: 10px;
  background-color: ${({ theme }) => theme.colors.lightFill};
`;

/** Says who deals, or whose turn it is. */
export interface PanelMark {
  icon: IconName;
  label: string;
}

export function MarkPill({ icon, label }: { icon: IconName; label?: string }): ReactElement {
  return (
    <Pill $gap={3}>
      <Icon name={icon} size={14} color="onLightFill" />
      {label !== undefined && (
        <AppText {...PANEL_TEXT_PROPS} variant="caption" weight="semibold" color="onLightFill">
          {label}
        </AppText>
      )}
    </Pill>
  );
}

function Crown({ size, isCelebrated }: { size: number; isCelebrated: boolean }): ReactElement {
  const progress = useAnimatedNumber(0);
  const inputRange = [0, 0.3, 1];
  const style = {
    transform: [
      { scale: progress.interpolate({ inputRange, outputRange: [1, 2, 1] }) },
      { rotate: progress.interpolate({ inputRange, outputRange: ['0deg', '-18deg', '0deg'] }) },
    ],
  };
  useEffect(() => {
    if (isCelebrated) animateValue(progress, { from: 0, to: 1, duration: 600 });
  }, [isCelebrated, progress]);
  return (
    <Animated.View style={style}>
      <Icon name="crown" size={size} color="trophy" />
    </Animated.View>
  );
}

interface RankMarkProps {
  /** `null` before the first score. */
  rank: number | null;
  size: number;
  /** Shows only the leader's crown. */
  isBrief?: boolean;
}

/** The crown jumps when the participant takes the lead from another. */
export function RankMark({ rank, size, isBrief = false }: RankMarkProps): ReactElement | null {
  const [hasTrailed, setHasTrailed] = useState(false);
  if (rank !== null && rank > 1 && !hasTrailed) setHasTrailed(true);
  if (rank === 1) return <Crown size={size} isCelebrated={hasTrailed} />;
  if (rank === null || isBrief) return null;
  return (
    <AppText {...PANEL_TEXT_PROPS} variant="caption" weight="semibold" isNumeric>
      {formatOrdinal(rank)}
    </AppText>
  );
}
