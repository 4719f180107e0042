import { isLowestWins } from '../../scoring';
import { getDrawState, resolveDrawnRounds } from '../drawnRounds';
import { listSeatedIds } from '../fixtures';
import { createRotationTable, drawRotationRound } from '../rotation';
import { ROTATION_SEAT_COUNT } from '../rotationSearch';
import { computeRotationRows } from '../rotationStandings';
import { clampToRange, DRAWN_ENTRANT_RANGE, getRoundCountRange } from '../setup';
import { getTablePodium } from '../standings';
import type { FormatModule, FormatOf } from './formatModule';

/** About one evening of short matches. */
const DEFAULT_ROUND_COUNT = 7;

export const rotationFormat: FormatModule<FormatOf<'rotation'>> = {
  entrantRange: DRAWN_ENTRANT_RANGE,
  allowsLateEntry: true,

  createFormat: ({ roundCount }, entrantCount) => ({
    kind: 'rotation',
    roundCount: clampToRange(roundCount ?? DEFAULT_ROUND_COUNT, getRoundCountRange(entrantCount)),
  }),

  countFixtures: ({ roundCount }, entrantIds) =>
    roundCount * Math.floor(entrantIds.length / ROTATION_SEAT_COUNT),

  resolveStages({ roundCount }, context) {
    const { championship, entrants } = context;
    const rounds = resolveDrawnRounds(context, ROTATION_SEAT_COUNT);
    const draw = getDrawState(rounds, roundCount, entrants, ROTATION_SEAT_COUNT);
    const rows = computeRotationRows(entrants, rounds, isLowestWins(championship.ruleSnapshot));
    return {
      rounds,
      draw,
      rotationRows: rows,
      podium: getTablePodium(draw.isComplete ? rows : []),
    };
  },

  *drawRound({ rounds, draw }, { activeIds }) {
    const pastRounds = rounds.map(({ fixtures }) =>
      fixtures.map((fixture) => createRotationTable(listSeatedIds(fixture))),
    );
    const tables = yield* drawRotationRound(activeIds, draw?.roundCount ?? 0, pastRounds);
    const seatedIds = tables.flat(2);
    return {
      tables: tables.map(([firstIds, secondIds]) => ({ firstIds, secondIds })),
      byeIds: activeIds.filter((id) => !seatedIds.includes(id)),
    };
  },
};
