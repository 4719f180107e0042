import { useMemo, useState } from 'react';
import { useNow } from '../../containers/useNow';
import { getPeriodRange, type TimeRange } from '../../domain/periods';
import { getProfile } from '../../domain/roster/profiles';
import { rankByRating, rankWithTeamMatches } from '../../domain/statistics/rankings';
import { computeRatings } from '../../domain/statistics/ratings';
import { computeStatistics } from '../../domain/statistics/statistics';
import { computeTeamPlay } from '../../domain/statistics/teamPlay';
import { getGameTitle } from '../../formatters/gameTitle';
import type { TabParams } from '../../navigation/routes';
import type { StatsReportData } from '../../reports/stats/reportData';
import type { StatisticsSource } from '../../store/stats/statsSelectors';
import {
  createSelection,
  resolveSelection,
  type ChangeSelection,
  type StatsSelection,
} from './selection';

/** The data of the Stats tab and its report. */
export interface Stats extends StatsReportData {
  source: StatisticsSource;
  selection: StatsSelection;
}

/** Resets to `params` each time another screen navigates here with new ones. */
function useSelection(
  source: StatisticsSource,
  params: TabParams['Stats'],
): [StatsSelection, ChangeSelection] {
  const [selection, setSelection] = useState(() => createSelection(source, params));
  const [appliedParams, setAppliedParams] = useState(params);
  if (params && params !== appliedParams) {
    setAppliedParams(params);
    setSelection(createSelection(source, params));
  }
  return [
    resolveSelection(selection, source),
    (changes) => setSelection((current) => ({ ...current, ...changes })),
  ];
}

/** Keeps its reference while the clock ticks within the same range. */
function useStableRange(range: TimeRange | null): TimeRange | null {
  const { start, end } = range ?? {};
  return useMemo(
    () => (start === undefined || end === undefined ? null : { start, end }),
    [start, end],
  );
}

export function useStats(
  source: StatisticsSource,
  params: TabParams['Stats'],
): [Stats, ChangeSelection] {
  const { matches, roster, gamesById } = source;
  const [selection, changeSelection] = useSelection(source, params);
  const { view, competitorId, mode, order, gameId, championshipId, period } = selection;
  const { includesTeamMatches } = selection;
  const now = useNow();
  const range = useStableRange(getPeriodRange(period, now));

  const statistics = useMemo(
    () => computeStatistics(matches, roster, { competitorId, mode, gameId, championshipId, range }),
    [matches, roster, competitorId, mode, gameId, championshipId, range],
  );
  const teamPlay = useMemo(
    () => computeTeamPlay(statistics.countedMatches, roster, competitorId),
    [statistics, roster, competitorId],
  );
  const showsRatings = view === 'rankings' && order === 'rating';
  const rankings = useMemo(() => {
    const { countedMatches } = statistics;
    const rows = includesTeamMatches
      ? rankWithTeamMatches(countedMatches, roster)
      : statistics.rankings;
    if (!showsRatings) return rows;
    return rankByRating(rows, computeRatings(countedMatches, roster, { includesTeamMatches }));
  }, [statistics, roster, showsRatings, includesTeamMatches]);

  const stats: Stats = {
    ...statistics,
    rankings,
    showsRatings,
    teamPlay,
    hasOverview: statistics.overview.playedCount + teamPlay.playedCount > 0,
    source,
    selection,
    range,
    championshipName: source.championships.find(({ id }) => id === championshipId)?.name,
    now,
    profile: getProfile(roster, competitorId),
    getGameName: (id) => getGameTitle(gamesById.get(id)),
  };
  return [stats, changeSelection];
}
