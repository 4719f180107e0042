import type { Championship } from '../records/championship';
import type { Match } from '../records/match';
import type { Roster } from '../roster/roster';
import { resolveBracket, type Bracket, type RankedEntrant } from './bracket';
import { findConflicts, type FixtureConflict } from './conflicts';
import {
  createFixtureResolver,
  getKnownEntrantIds,
  isPlayable,
  type Fixture,
  type FixtureRound,
} from './fixtures';
import { assignGroups, getQualifyingRanks } from './groups';
import { resolveLeague, type League } from './league';
import { resolveSeries, type Series } from './series';

const PODIUM_RANK_COUNT = 3;

interface Stages {
  league?: League;
  bracket?: Bracket;
  series?: Series;
  /** `changed` means that a group result was corrected after the organiser confirmed. */
  qualifierStatus?: 'undecided' | 'due' | 'confirmed' | 'changed';
  /** Ranks 1 to 3, empty until there is a champion. Several entrants can share rank 1. */
  podium: RankedEntrant[];
}

/** Everything that is derived from a championship's settings and its matches. */
export interface ChampionshipProgress extends Stages {
  rounds: FixtureRound[];
  fixtures: Fixture[];
  finishedCount: number;
  conflicts: FixtureConflict[];
}

/** What the screens and the report need to show a championship. */
export interface ChampionshipView {
  championship: Championship;
  progress: ChampionshipProgress;
  roster: Roster;
  gameName: string;
}

function getTablePodium(rows: readonly RankedEntrant[]): RankedEntrant[] {
  return rows
    .filter(({ rank }) => rank <= PODIUM_RANK_COUNT)
    .map(({ entrantId, rank }) => ({ entrantId, rank }));
}

function getQualifierStatus(
  { qualifierIds, reviewedRanks }: Championship['decisions'],
  league: League,
  qualifiersPerGroup: number,
): Stages['qualifierStatus'] {
  if (!qualifierIds) return league.isComplete ? 'due' : 'undecided';
  if (!league.isComplete) return 'confirmed';
  const getKey = (ranks: readonly RankedEntrant[]): string =>
    ranks.map(({ entrantId, rank }) => `${rank}:${entrantId}`).join();
  const currentRanks = getQualifyingRanks(league.tables, qualifiersPerGroup);
  return getKey(currentRanks) === getKey(reviewedRanks) ? 'confirmed' : 'changed';
}

function resolveStages(
  championship: Championship,
  matches: readonly Match[],
  roster: Roster,
): Stages {
  const { format, entrantIds, decisions } = championship;
  const resolveFixture = createFixtureResolver(matches, roster);
  switch (format.kind) {
    case 'round_robin': {
      const league = resolveLeague(championship, [entrantIds], resolveFixture);
      const finalRows = league.isComplete ? league.tables.flatMap(({ rows }) => rows) : [];
      return { league, podium: getTablePodium(finalRows) };
    }
    case 'knockout': {
      const bracket = resolveBracket(entrantIds, format.hasThirdPlaceMatch, resolveFixture);
      return { bracket, podium: bracket.podium };
    }
    case 'groups_knockout': {
      const { groupCount, qualifiersPerGroup, hasThirdPlaceMatch } = format;
      const groups = assignGroups(entrantIds, groupCount);
      const league = resolveLeague(championship, groups, resolveFixture);
      const seedIds =
        decisions.qualifierIds ?? new Array<null>(groupCount * qualifiersPerGroup).fill(null);
      const bracket = resolveBracket(seedIds, hasThirdPlaceMatch, resolveFixture);
      const qualifierStatus = getQualifierStatus(decisions, league, qualifiersPerGroup);
      return { league, bracket, qualifierStatus, podium: bracket.podium };
    }
    case 'series': {
      const series = resolveSeries(championship, matches, roster);
      const isDecided = decisions.isSeriesEnded && series.activeMatches.length === 0;
      const playedRows = series.rows.filter(({ playedCount }) => playedCount > 0);
      return { series, podium: getTablePodium(isDecided ? playedRows : []) };
    }
  }
}

/** `allMatches` may include matches that do not count: deleted, abandoned or unrelated ones. */
export function computeProgress(
  championship: Championship,
  allMatches: readonly Match[],
  roster: Roster,
): ChampionshipProgress {
  const matches = allMatches.filter(
    ({ championshipId, deleted, status }) =>
      championshipId === championship.id && !deleted && status !== 'abandoned',
  );
  const stages = resolveStages(championship, matches, roster);
  const rounds = [...(stages.league?.rounds ?? []), ...(stages.bracket?.rounds ?? [])];
  const fixtures = rounds.flatMap((round) => round.fixtures);
  const matchesOrFixtures: { status: string }[] = stages.series?.matches ?? fixtures;
  return {
    ...stages,
    rounds,
    fixtures,
    finishedCount: matchesOrFixtures.filter(({ status }) => status === 'finished').length,
    conflicts: findConflicts(fixtures, roster),
  };
}

export function getChampionIds({ podium }: ChampionshipProgress): string[] {
  return podium.filter(({ rank }) => rank === 1).map(({ entrantId }) => entrantId);
}

export function countResults(
  { series, fixtures }: ChampionshipProgress,
  entrantId: string,
): { playedCount: number; winCount: number } {
  const playedFixtures = fixtures.filter(
    ({ status, entrantIds }) => status === 'finished' && entrantIds.includes(entrantId),
  );
  const wonFixtures = playedFixtures.filter(
    ({ winnerIds }) => winnerIds.length === 1 && winnerIds.includes(entrantId),
  );
  return (
    series?.rows.find((row) => row.entrantId === entrantId) ?? {
      playedCount: playedFixtures.length,
      winCount: wonFixtures.length,
    }
  );
}

/** Prefers a fixture that can start now: one whose entrants are not at another table. */
export function getNextFixture({ fixtures }: ChampionshipProgress): Fixture | undefined {
  const activeFixtures = fixtures.filter(({ status }) => status === 'active');
  const busyIds = activeFixtures.flatMap(getKnownEntrantIds);
  const startableFixture = fixtures.find(
    (fixture) =>
      fixture.status === 'ready' && !getKnownEntrantIds(fixture).some((id) => busyIds.includes(id)),
  );
  return startableFixture ?? activeFixtures[0];
}

/** Rounds with a playable fixture come first, then later rounds, then played rounds, latest first. */
export function sortRoundsNextFirst(rounds: readonly FixtureRound[]): FixtureRound[] {
  const playableRounds = rounds.filter(({ fixtures }) => fixtures.some(isPlayable));
  const playedRounds = rounds.filter(({ fixtures }) =>
    fixtures.every(({ status }) => status === 'finished'),
  );
  const laterRounds = rounds.filter(
    (round) => !playableRounds.includes(round) && !playedRounds.includes(round),
  );
  return [...playableRounds, ...laterRounds, ...playedRounds.reverse()];
}
