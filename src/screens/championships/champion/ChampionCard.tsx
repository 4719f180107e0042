import { useFocusEffect } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { Animated, Easing } from 'react-native';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { GameCoverGround } from '../../../components/covers/GameCover';
import { playSuccessHaptic } from '../../../components/feedback';
import { Icon } from '../../../components/Icon';
import { animateValue, useAnimatedNumber } from '../../../components/motion';
import { Podium, type PodiumStep } from '../../../components/Podium';
import { useIsShortWindow } from '../../../components/useIsShortWindow';
import { useServices } from '../../../containers/ServicesContext';
import {
  countResults,
  getChampionIds,
  type ChampionshipView,
} from '../../../domain/championship/progress';
import { getProfile } from '../../../domain/roster/profiles';
import { describeChampionTitle, listEntrantNames } from '../../../formatters/championshipText';
import { formatOrdinal } from '../../../formatters/format';
import { translate } from '../../../translations/translate';
import { Confetti } from './Confetti';

const MAX_SHORT_NAME_LENGTH = 14;
const TEXT_PROPS = { align: 'center', maxFontSizeMultiplier: 1.3 } as const;

const Container = styled(GameCoverGround)<{ $isShort: boolean }>`
  flex-grow: 1;
  flex-direction: ${({ $isShort }) => ($isShort ? 'row' : 'column')};
  padding: 0 16px;
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radii.sheet}px;
`;

const PodiumArea = styled.View<{ $isShort: boolean }>`
  width: ${({ $isShort }) => ($isShort ? '45%' : '100%')};
  justify-content: flex-end;
`;

const HeadingArea = styled.View`
  flex-grow: 1;
  flex-shrink: 1;
  align-items: center;
  justify-content: center;
  padding: 24px 0;
`;

const TrophyCircle = styled.View<{ $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  margin-bottom: 18px;
  align-items: center;
  justify-content: center;
  border: 2px solid ${({ theme }) => theme.colors.trophy};
  border-radius: ${({ $size }) => $size / 2}px;
  background-color: ${({ theme }) => theme.colors.onColorFill};
`;

function Trophy({ size }: { size: number }): ReactElement {
  const scale = useAnimatedNumber(0.4);
  useEffect(() => {
    playSuccessHaptic();
    animateValue(scale, { to: 1, duration: 700, easing: Easing.elastic(1.5) });
  }, [scale]);
  return (
    <Animated.View style={{ transform: [{ scale }] }}>
      <TrophyCircle $size={size}>
        <Icon name="trophy" size={Math.round(size * 0.65)} color="trophy" />
      </TrophyCircle>
    </Animated.View>
  );
}

function getPodiumStep({ progress, roster }: ChampionshipView, rank: number): PodiumStep | null {
  const entrantIds = progress.podium
    .filter((entrant) => entrant.rank === rank)
    .map(({ entrantId }) => entrantId);
  if (entrantIds.length === 0) return null;
  const names = listEntrantNames(roster, entrantIds);
  return {
    members: entrantIds.flatMap((id) => getProfile(roster, id).members),
    // The heading above the podium names the champion.
    title: rank === 1 ? undefined : names,
    accessibilityLabel: `${formatOrdinal(rank)}, ${names}`,
  };
}

export function ChampionCard({ view }: { view: ChampionshipView }): ReactElement {
  const { championship, progress, roster } = view;
  const championIds = getChampionIds(progress);
  const names = listEntrantNames(roster, championIds);
  const soleChampionId = championIds.length === 1 ? championIds[0] : undefined;
  const results = soleChampionId === undefined ? null : countResults(progress, soleChampionId);
  const isShort = useIsShortWindow();
  useFocusEffect(useServices().keepScreenAwake);
  return (
    <Container game={view.game} $isShort={isShort}>
      <Confetti />
      <HeadingArea>
        <Trophy size={isShort ? 100 : 148} />
        <AppText {...TEXT_PROPS} variant="title" color="trophy">
          {describeChampionTitle(championship, championIds.length)}
        </AppText>
        <AppText
          {...TEXT_PROPS}
          role="heading"
          variant="display"
          size={names.length <= MAX_SHORT_NAME_LENGTH ? 44 : 30}
          color="onColor"
        >
          {names}
        </AppText>
        {results && (
          <AppText {...TEXT_PROPS} size={17} color="onColorSecondary">
            {translate('championships.champion.record', {
              winCount: results.winCount,
              count: results.playedCount,
            })}
          </AppText>
        )}
      </HeadingArea>
      <PodiumArea $isShort={isShort}>
        <Podium isLarge getStep={(rank) => getPodiumStep(view, rank)} />
      </PodiumArea>
    </Container>
  );
}
