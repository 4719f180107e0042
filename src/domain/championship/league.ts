import type { Championship } from '../records/championship';
import { isLowestWins } from '../scoring';
import type { Fixture, FixtureResolver, FixtureRound } from './fixtures';
import { scheduleRoundRobin } from './roundRobin';
import { computeStandings, type FixtureResult, type StandingsRow } from './standings';

/** The standings of a round robin, or of one group. */
export interface LeagueTable {
  groupIndex: number | null;
  rows: StandingsRow[];
  results: FixtureResult[];
}

export interface League {
  tables: LeagueTable[];
  /** Each round holds the fixtures of every group. */
  rounds: FixtureRound[];
  isComplete: boolean;
}

/** A forfeit, or a result that lacks a score, counts as 0–0. */
function getResults({ status, entrantIds, totals, winnerIds }: Fixture): FixtureResult[] {
  const [firstId, secondId] = entrantIds;
  const [firstTotal, secondTotal] = totals;
  if (status !== 'finished' || firstId === null || secondId === null) return [];
  const hasScores = firstTotal !== null && secondTotal !== null;
  return [
    {
      entrantIds: [firstId, secondId],
      totals: hasScores ? [firstTotal, secondTotal] : [0, 0],
      winnerIds,
    },
  ];
}

/** `groups` holds one list of entrant ids per table. */
export function resolveLeague(
  { format, scoring, ruleSnapshot }: Championship,
  groups: readonly (readonly string[])[],
  resolveFixture: FixtureResolver,
): League {
  const isDouble = format.kind === 'round_robin' && format.isDouble;
  const rounds: FixtureRound[] = [];

  const tables = groups.map((entrantIds, tableIndex): LeagueTable => {
    const groupIndex = groups.length > 1 ? tableIndex : null;
    const results = scheduleRoundRobin(entrantIds, isDouble).flatMap(
      ({ pairs, byeId }, roundIndex) => {
        const stage = { kind: 'league', roundNumber: roundIndex + 1 } as const;
        const fixtures = pairs.map((pair, pairIndex) =>
          resolveFixture({
            id: `league-${tableIndex}-${roundIndex}-${pairIndex}`,
            stage,
            groupIndex,
            entrantIds: pair,
          }),
        );
        const round = (rounds[roundIndex] ??= { stage, fixtures: [], byeIds: [] });
        round.fixtures.push(...fixtures);
        if (byeId !== null) round.byeIds.push(byeId);
        return fixtures.flatMap(getResults);
      },
    );
    const rows = computeStandings({
      ...scoring,
      entrantIds,
      results,
      isLowestWins: isLowestWins(ruleSnapshot),
    });
    return { groupIndex, rows, results };
  });

  const isComplete = rounds.every(({ fixtures }) =>
    fixtures.every(({ status }) => status === 'finished'),
  );
  return { tables, rounds, isComplete };
}
