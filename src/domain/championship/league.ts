import { isLowestWins } from '../scoring';
import { isRoundFinished, type Fixture, type FixtureRound } from './fixtures';
import type { FormatContext } from './formats/formatModule';
import { scheduleRoundRobin } from './roundRobin';
import { computeStandings, type FixtureResult, type StandingsRow } from './standings';

/** The standings of a round robin, of one group, or of a Swiss championship. */
export interface LeagueTable {
  groupIndex: number | null;
  rows: StandingsRow[];
  results: FixtureResult[];
}

export interface League {
  tables: LeagueTable[];
  isComplete: boolean;
}

/** A forfeit, or a result that lacks a score, counts as 0–0. */
function getFixtureResult({
  status,
  entrantIds,
  totals,
  winnerIds,
}: Fixture): FixtureResult | null {
  const [firstId, secondId] = entrantIds;
  const [firstTotal, secondTotal] = totals;
  if (status !== 'finished' || firstId === null || secondId === null) return null;
  const hasScores = firstTotal !== null && secondTotal !== null;
  return {
    entrantIds: [firstId, secondId],
    totals: hasScores ? [firstTotal, secondTotal] : [0, 0],
    winnerIds,
  };
}

/** Each of `byeIds` is worth a win. */
export function computeTable(
  { championship, entrants }: FormatContext,
  entrantIds: readonly string[],
  fixtures: readonly Fixture[],
  byeIds: readonly string[] = [],
): LeagueTable {
  const results = fixtures.map(getFixtureResult).filter((result) => result !== null);
  const rows = computeStandings({
    ...championship.scoring,
    entrantIds,
    results,
    byeIds,
    withdrawnIds: entrants.withdrawnIds,
    isLowestWins: isLowestWins(championship.ruleSnapshot),
  });
  return { groupIndex: null, rows, results };
}

/** `groups` holds one list of entrant ids per table. Each round holds the fixtures of every group. */
export function resolveLeagueRounds(
  { resolveFixture }: FormatContext,
  groups: readonly (readonly string[])[],
  isDouble: boolean,
): FixtureRound[] {
  const rounds: FixtureRound[] = [];
  for (const [tableIndex, entrantIds] of groups.entries()) {
    const schedule = scheduleRoundRobin(entrantIds, isDouble);
    for (const [roundIndex, { pairs, byeId }] of schedule.entries()) {
      const stage = { kind: 'league', roundNumber: roundIndex + 1 } as const;
      rounds[roundIndex] ??= { stage, fixtures: [], byeIds: [] };
      const { fixtures, byeIds } = rounds[roundIndex];
      for (const [pairIndex, pair] of pairs.entries()) {
        fixtures.push(
          resolveFixture({
            id: `league-${tableIndex}-${roundIndex}-${pairIndex}`,
            stage,
            groupIndex: groups.length > 1 ? tableIndex : null,
            tableNumber: fixtures.length + 1,
            entrantIds: pair,
          }),
        );
      }
      if (byeId !== null) byeIds.push(byeId);
    }
  }
  return rounds;
}

export function computeLeague(
  context: FormatContext,
  groups: readonly (readonly string[])[],
  rounds: readonly FixtureRound[],
): League {
  const fixtures = rounds.flatMap((round) => round.fixtures);
  const tables = groups.map((entrantIds, tableIndex): LeagueTable => {
    const groupIndex = groups.length > 1 ? tableIndex : null;
    const groupFixtures = fixtures.filter((fixture) => fixture.groupIndex === groupIndex);
    return { ...computeTable(context, entrantIds, groupFixtures), groupIndex };
  });
  return { tables, isComplete: rounds.every(isRoundFinished) };
}
