import { useFocusEffect } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { Animated, Easing } from 'react-native';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { GameCoverGround } from '../../components/covers/GameCover';
import { EmptyState } from '../../components/EmptyState';
import { playSuccessHaptic } from '../../components/feedback';
import { Icon } from '../../components/Icon';
import { HeaderIconButton } from '../../components/IconButton';
import { animateValue, useAnimatedNumber } from '../../components/motion';
import { Podium, type PodiumStep } from '../../components/Podium';
import { ScrollContent } from '../../components/ScrollContent';
import { useIsShortWindow } from '../../components/useIsShortWindow';
import { useServices } from '../../containers/ServicesContext';
import {
  countResults,
  getChampionIds,
  type ChampionshipView,
} from '../../domain/championship/progress';
import { getProfile } from '../../domain/roster/profiles';
import { useAppNavigation, type StackScreenProps } from '../../navigation/routes';
import {
  describeChampionTitle,
  describeFormat,
  listEntrantNames,
} from '../../formatters/championshipText';
import { formatOrdinal, joinDetails } from '../../formatters/format';
import { translate } from '../../translations/translate';
import { AppScreen } from '../../containers/AppScreen';
import { Confetti } from './champion/Confetti';
import { ChampionshipLoader } from './ChampionshipLoader';
import { useChampionshipExport } from './useChampionshipExport';

const MAX_SHORT_NAME_LENGTH = 14;

const Stage = styled(GameCoverGround)<{ $isShort: boolean }>`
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

const Announcement = styled.View`
  flex-grow: 1;
  flex-shrink: 1;
  align-items: center;
  justify-content: center;
  padding: 24px 0;
`;

const Medallion = styled.View<{ $size: number }>`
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
      <Medallion $size={size}>
        <Icon name="trophy" size={Math.round(size * 0.65)} color="trophy" />
      </Medallion>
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
    // The announcement above the podium names the champion.
    title: rank === 1 ? undefined : names,
    accessibilityLabel: `${formatOrdinal(rank)}, ${names}`,
  };
}

function ChampionStage({ view }: { view: ChampionshipView }): ReactElement {
  const { championship, progress, roster } = view;
  const championIds = getChampionIds(progress);
  const names = listEntrantNames(roster, championIds);
  const [results, ...otherResults] = championIds.map((id) => countResults(progress, id));
  const textProps = { align: 'center', maxFontSizeMultiplier: 1.3 } as const;
  const isShort = useIsShortWindow();
  useFocusEffect(useServices().keepScreenAwake);
  return (
    <Stage game={view.game} $isShort={isShort}>
      <Confetti />
      <Announcement>
        <Trophy size={isShort ? 100 : 148} />
        <AppText {...textProps} variant="title" color="trophy">
          {describeChampionTitle(championship, championIds.length)}
        </AppText>
        <AppText
          {...textProps}
          role="heading"
          variant="display"
          size={names.length <= MAX_SHORT_NAME_LENGTH ? 44 : 30}
          color="onColor"
        >
          {names}
        </AppText>
        {results && otherResults.length === 0 && (
          <AppText {...textProps} size={17} color="onColorSecondary">
            {translate('championships.champion.record', {
              winCount: results.winCount,
              count: results.playedCount,
            })}
          </AppText>
        )}
      </Announcement>
      <PodiumArea $isShort={isShort}>
        <Podium isLarge getStep={(rank) => getPodiumStep(view, rank)} />
      </PodiumArea>
    </Stage>
  );
}

function LoadedChampion({ view }: { view: ChampionshipView }): ReactElement {
  const { championship, progress, gameName } = view;
  const navigation = useAppNavigation();
  const { isExporting, exportPdf } = useChampionshipExport(view);
  const isShort = useIsShortWindow();
  const hasChampion = progress.podium.length > 0;
  const shareLabel = translate('share.titles.championship');
  const openShare = (): void =>
    navigation.navigate('Share', { kind: 'championship', championshipId: championship.id });
  return (
    <AppScreen
      title={championship.name}
      subtitle={joinDetails(gameName, describeFormat(championship.format))}
      actions={
        hasChampion && (
          <>
            <HeaderIconButton
              icon="file-pdf-box"
              accessibilityLabel={translate('championships.menu.export')}
              isDisabled={isExporting}
              onPress={exportPdf}
            />
            {isShort && (
              <HeaderIconButton
                icon="share-variant-outline"
                accessibilityLabel={shareLabel}
                onPress={openShare}
              />
            )}
          </>
        )
      }
      footer={
        hasChampion &&
        !isShort && <Button icon="share-variant-outline" label={shareLabel} onPress={openShare} />
      }
    >
      <ScrollContent>
        {hasChampion ? (
          <ChampionStage view={view} />
        ) : (
          <EmptyState
            icon="trophy-outline"
            title={translate('championships.champion.pendingTitle')}
            message={translate('championships.champion.pendingMessage')}
          >
            <Button
              label={translate('championships.champion.back')}
              onPress={() => navigation.goBack()}
            />
          </EmptyState>
        )}
      </ScrollContent>
    </AppScreen>
  );
}

export function ChampionScreen({ route }: StackScreenProps<'Champion'>): ReactElement {
  return (
    <ChampionshipLoader championshipId={route.params.championshipId}>
      {(view) => <LoadedChampion view={view} />}
    </ChampionshipLoader>
  );
}
