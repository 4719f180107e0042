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
 * entrant plays whoever has a bye. All other fixtures go to a last, catch-up round. Each late entrant
 * keeps one table after those of the draw, so a fixture can start whenever its opponent is free.
 */
function addLateFixtures(
  rounds: FixtureRound[],
  legCount: number,
  { entrants: { slots, drawIds }, resolveFixture }: FormatContext,
): void {
  const catchUpRound: FixtureRound = { stage: { kind: 'catch_up' }, fixtures: [], byeIds: [] };
  const drawTableCount = Math.floor(drawIds.length / 2);
  for (const [lateIndex, lateSlot] of slots.filter(({ isLate }) => isLate).entries()) {
    for (let legIndex = 0; legIndex < legCount; legIndex++) {
      for (const opponent of slots.slice(0, slots.indexOf(lateSlot))) {
        const opponentId = opponent.holderId;
        const lateId = lateSlot.holderId;
        const round = rounds.find(({ byeIds }) => byeIds.includes(opponentId)) ?? catchUpRound;
        round.byeIds = [];
        round.fixtures.push(
          resolveFixture({
            id: getLateFixtureId(legIndex, [opponent, lateSlot]),
            stage: round.stage,
            groupIndex: null,
            tableNumber: drawTableCount + lateIndex + 1,
            entrantIds: legIndex === 0 ? [opponentId, lateId] : [lateId, opponentId],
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
