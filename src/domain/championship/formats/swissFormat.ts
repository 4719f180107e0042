import { getDrawState, resolveDrawnRounds } from '../drawnRounds';
import { computeTable } from '../league';
import { clampToRange, DRAWN_ENTRANT_RANGE, getRoundCountRange } from '../setup';
import { getTablePodium } from '../standings';
import { drawSwissRound } from '../swiss';
import type { FormatModule, FormatOf } from './formatModule';

const SEAT_COUNT = 2;

export const swissFormat: FormatModule<FormatOf<'swiss'>> = {
  entrantRange: DRAWN_ENTRANT_RANGE,
  allowsLateEntry: true,

  createFormat: ({ roundCount }, entrantCount) => ({
    kind: 'swiss',
    roundCount: clampToRange(
      roundCount ?? Math.ceil(Math.log2(entrantCount)),
      getRoundCountRange(entrantCount),
    ),
  }),

  countFixtures: ({ roundCount }, entrantIds) =>
    roundCount * Math.floor(entrantIds.length / SEAT_COUNT),

  resolveStages({ roundCount }, context) {
    const rounds = resolveDrawnRounds(context, SEAT_COUNT);
    const draw = getDrawState(rounds, roundCount, context.entrants, SEAT_COUNT);
    const table = computeTable(
      context,
      context.entrants.allIds,
      rounds.flatMap(({ fixtures }) => fixtures),
      rounds.flatMap(({ byeIds }) => byeIds),
    );
    return {
      rounds,
      draw,
      league: { tables: [table], isComplete: draw.isComplete },
      podium: getTablePodium(draw.isComplete ? table.rows : []),
    };
  },

  *drawRound({ rounds, league }) {
    const { rows = [], results = [] } = league?.tables[0] ?? {};
    const { pairs, byeEntrantId } = yield* drawSwissRound({
      standings: rows.filter(({ isWithdrawn }) => !isWithdrawn),
      playedPairs: results.map(({ entrantIds }) => entrantIds),
      byeEntrantIds: rounds.flatMap(({ byeIds }) => byeIds),
    });
    return {
      tables: pairs.map(([firstId, secondId]) => ({ firstIds: [firstId], secondIds: [secondId] })),
      byeIds: byeEntrantId === null ? [] : [byeEntrantId],
    };
  },
};
