import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../../components/Button';
import { EmptyState, LoadingState } from '../../../components/EmptyState';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useFocusedSelector } from '../../../containers/useFocusedSelector';
import { useNow } from '../../../containers/useNow';
import type { Profile } from '../../../domain/roster/profiles';
import { computeCompetitorSummary } from '../../../domain/statistics/competitorSummary';
import type { RatingPoint } from '../../../domain/statistics/ratings';
import type { WinTally } from '../../../domain/statistics/tallies';
import {
  formatNumber,
  formatOrdinal,
  formatRelativeDay,
  joinDetails,
} from '../../../formatters/format';
import { formatWinRate } from '../../../formatters/statsText';
import { useAppNavigation } from '../../../navigation/routes';
import { selectUsage } from '../../../store/roster/rosterSelectors';
import { getCompetitorIndex } from '../../../store/stats/precomputation';
import { selectStatisticsSource } from '../../../store/stats/statsSelectors';
import { translate } from '../../../translations/translate';
import { CompetitorHero, type HeroMetric } from './CompetitorHero';
import { RelationCards } from './RelationCards';
import { ResultSections } from './ResultSections';
import { TrendCard } from './TrendCard';

const SCOPES = ['individual', 'teams'] as const;

const Content = styled.View`
  gap: 12px;
  width: 100%;
  max-width: ${({ theme }) => theme.maxContentWidth}px;
  align-self: center;
  padding: 12px ${({ theme }) => theme.gutter}px;
`;

function listMetrics(tally: WinTally, ratingPoints: readonly RatingPoint[]): HeroMetric[] {
  const metrics = [
    { label: translate('players.page.played'), value: formatNumber(tally.playedCount) },
    { label: translate('players.page.wins'), value: formatNumber(tally.winCount) },
    { label: translate('players.page.winRate'), value: formatWinRate(tally) },
  ];
  const latestPoint = ratingPoints.at(-1);
  if (!latestPoint) return metrics;
  const value = formatNumber(Math.round(latestPoint.rating));
  return [...metrics, { label: translate('players.page.rating'), value }];
}

interface CompetitorResultsProps {
  collection: 'players' | 'teams';
  profile: Profile;
  isArchived: boolean;
  /** The sections below the results. */
  children: ReactNode;
}

/** As in Stats, a player's individual matches and their matches in teams are counted apart. */
export function CompetitorResults({
  collection,
  profile,
  isArchived,
  children,
}: CompetitorResultsProps): ReactElement {
  const { id } = profile;
  const navigation = useAppNavigation();
  const source = useFocusedSelector(selectStatisticsSource);
  const lastPlayedAt = useFocusedSelector(selectUsage)?.get(id)?.lastPlayedAt;
  const now = useNow();
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('individual');
  const summary = useMemo(
    () => source && computeCompetitorSummary(getCompetitorIndex(source), source.roster, id),
    [source, id],
  );

  const hasOwnMatches = !!summary?.overview.playedCount;
  const hasMemberMatches = !!summary?.memberOverview.playedCount;
  const showsMemberMatches = hasMemberMatches && (scope === 'teams' || !hasOwnMatches);
  const overview = showsMemberMatches ? summary.memberOverview : summary?.overview;
  const ratingPoints = summary && !showsMemberMatches ? summary.ratingPoints : [];

  function describeStanding(): string | undefined {
    if (showsMemberMatches) return translate('players.page.scope.teams');
    if (!summary?.rank) return undefined;
    return translate(`players.${collection}.rank`, {
      rank: formatOrdinal(summary.rank),
      count: summary.rankedCount,
    });
  }

  return (
    <>
      <CompetitorHero
        profile={profile}
        subtitle={joinDetails(
          isArchived && translate('players.page.archived'),
          describeStanding(),
          !!lastPlayedAt &&
            translate('roster.usage.lastPlayed', { day: formatRelativeDay(lastPlayedAt, now) }),
        )}
        metrics={overview?.playedCount ? listMetrics(overview, ratingPoints) : []}
      />
      <Content>
        {!overview && <LoadingState message={translate('roster.usage.loading')} />}
        {overview?.playedCount === 0 && (
          <EmptyState
            icon="chart-line"
            title={translate('players.page.emptyTitle')}
            message={translate('players.page.emptyMessage', { name: profile.name })}
          >
            {!isArchived && (
              <Button
                variant="action"
                icon="plus"
                label={translate('matches.tab.newMatch')}
                onPress={() => navigation.navigate('NewMatch')}
              />
            )}
          </EmptyState>
        )}
        {hasOwnMatches && hasMemberMatches && (
          <SegmentedControl
            options={SCOPES.map((value) => ({
              value,
              label: translate(`players.page.scope.${value}`),
            }))}
            value={scope}
            onChange={setScope}
          />
        )}
        {source && summary && !!overview?.playedCount && (
          <>
            <TrendCard
              results={overview.results}
              ratingPoints={ratingPoints}
              color={profile.color}
            />
            <RelationCards summary={summary} />
            <ResultSections
              overview={overview}
              source={source}
              now={now}
              onOpenGame={(gameId) =>
                navigation.push('History', {
                  gameId,
                  [collection === 'teams' ? 'teamId' : 'playerId']: id,
                })
              }
            />
          </>
        )}
        {children}
      </Content>
    </>
  );
}
