import type { EntrantSlot } from '../entrants';
import type { FixtureRound } from '../fixtures';
import { computeLeague, resolveLeagueRounds } from '../league';
import { countPairs } from '../roundRobin';
import { SCHEDULED_ENTRANT_RANGE } from '../setup';
import { getTablePodium } from '../standings';
import type { FormatContext, FormatModule, FormatOf } from './formatModule';

/** Sorted, because a merge can change the order in which two late entrants joined. */
function getLateFixtureId(legIndex: number, slots: readonly EntrantSlot[]): string {
  return ['late', legIndex, ...slots.map(({ id }) => id).sort()].join('-');
}

/**
 * Adds each late entrant's fixtures to `rounds`, and moves none of the others. The first late
 * entrant plays whoever has a bye. All other fixtures go to a last, catch-up round.
 */
function addLateFixtures(
  rounds: FixtureRound[],
  legCount: number,
  { entrants: { slots }, resolveFixture }: FormatContext,
): void {
  const catchUpRound: FixtureRound = { stage: { kind: 'catch_up' }, fixtures: [], byeIds: [] };
  for (const lateSlot of slots.filter(({ isLate }) => isLate)) {
    for (let legIndex = 0; legIndex < legCount; legIndex++) {
      for (const opponent of slots.slice(0, slots.indexOf(lateSlot))) {
        const byeRound = rounds.find(({ byeIds }) => byeIds.includes(opponent.holderId));
        const round = byeRound ?? catchUpRound;
        const ids = [opponent.holderId, lateSlot.holderId] as const;
        round.byeIds = [];
        round.fixtures.push(
          resolveFixture({
            id: getLateFixtureId(legIndex, [opponent, lateSlot]),
            stage: round.stage,
            groupIndex: null,
            tableNumber: byeRound ? byeRound.fixtures.length + 1 : null,
            entrantIds: legIndex === 0 ? [ids[0], ids[1]] : [ids[1], ids[0]],
          }),
        );
      }
    }
  }
  if (catchUpRound.fixtures.length > 0) rounds.push(catchUpRound);
}

export const roundRobinFormat: FormatModule<FormatOf<'round_robin'>> = {
  entrantRange: SCHEDULED_ENTRANT_RANGE,
  allowsLateEntry: true,
  createFormat: ({ isDouble }) => ({ kind: 'round_robin', isDouble }),
  countFixtures: ({ isDouble }, entrantIds) => countPairs(entrantIds.length) * (isDouble ? 2 : 1),

  resolveStages({ isDouble }, context) {
    const { drawIds, allIds } = context.entrants;
    const rounds = resolveLeagueRounds(context, [drawIds], isDouble);
    addLateFixtures(rounds, isDouble ? 2 : 1, context);
    const league = computeLeague(context, [allIds], rounds);
    const finalRows = league.isComplete ? league.tables.flatMap(({ rows }) => rows) : [];
    return { rounds, league, podium: getTablePodium(finalRows) };
  },
};
