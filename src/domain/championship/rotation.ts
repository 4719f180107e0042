import isEqual from 'fast-deep-equal';
import { runTask, type Task } from '../task';
import {
  createRandomSource,
  ROTATION_SEAT_COUNT,
  searchSeats,
  type RandomSource,
  type SearchProblem,
  type SearchResult,
} from './rotationSearch';
import { countPairs, scheduleRoundRobin } from './roundRobin';

const MAX_ATTEMPT_COUNT = 6;
const SEED = 20_270;
/** A later change of entrants can lower the mean, and the rounds played must still meet its limit. */
const MEAN_MARGIN = 0.2;

export type RotationTable = [[string, string], [string, string]];
type RotationRounds = readonly (readonly RotationTable[])[];

export function createRotationTable(seatedIds: readonly string[]): RotationTable {
  const [first = '', firstPartner = '', second = '', secondPartner = ''] = seatedIds;
  return [
    [first, firstPartner],
    [second, secondPartner],
  ];
}

function shuffleItems<Item>(items: readonly Item[], getRandom: RandomSource): Item[] {
  const remainingItems = [...items];
  return items.flatMap(() => remainingItems.splice(getRandom(remainingItems.length), 1));
}

/**
 * Partners come from the circle method. Those who have played the most sit out, which keeps
 * sit-outs within one of each other and lets a late entrant catch up.
 */
function createInitialRounds(
  playerIds: readonly string[],
  roundCount: number,
  pastRounds: RotationRounds,
  getRandom: RandomSource,
): string[][] {
  const circleRounds = scheduleRoundRobin(shuffleItems(playerIds, getRandom), false);
  const seatCount = playerIds.length - (playerIds.length % ROTATION_SEAT_COUNT);
  const playedCounts = new Map<string, number>();
  const getPlayedCount = (id: string): number => playedCounts.get(id) ?? 0;
  function countSeatedIds(seatedIds: readonly string[]): void {
    for (const id of seatedIds) playedCounts.set(id, getPlayedCount(id) + 1);
  }
  countSeatedIds(pastRounds.flat(3));

  return Array.from({ length: roundCount }, (_, roundIndex) => {
    const { pairs = [], byeId = null } = circleRounds[roundIndex % circleRounds.length] ?? {};
    const orderedIds = [
      ...shuffleItems(pairs, getRandom).flat(),
      ...(byeId === null ? [] : [byeId]),
    ];
    const sittingOutIds = [...orderedIds]
      .sort((first, second) => getPlayedCount(first) - getPlayedCount(second))
      .slice(seatCount);
    const seatedIds = orderedIds.filter((id) => !sittingOutIds.includes(id));
    countSeatedIds(seatedIds);
    return seatedIds;
  });
}

/** Plans the rounds that follow `pastRounds`, up to `roundCount` in all. */
function* planRounds(
  playerIds: readonly string[],
  roundCount: number,
  pastRounds: RotationRounds,
): Task<RotationTable[][]> {
  const plannedRoundCount = roundCount - pastRounds.length;
  const allIds = [...new Set([...playerIds, ...pastRounds.flat(3)])];
  const listIndexes = (ids: readonly string[]): number[] => ids.map((id) => allIds.indexOf(id));
  const tableCount =
    pastRounds.flat().length +
    plannedRoundCount * Math.floor(playerIds.length / ROTATION_SEAT_COUNT);
  // Each table makes four pairs of opponents.
  const meanOpponentCount = (4 * tableCount) / countPairs(allIds.length);
  const problem: SearchProblem = {
    playerCount: allIds.length,
    pastRounds: pastRounds.map((tables) => listIndexes(tables.flat(2))),
    maxOpponentCount: Math.max(1, Math.ceil(meanOpponentCount - MEAN_MARGIN)) + 1,
  };

  const getRandom = createRandomSource(SEED);
  let bestResult: SearchResult = { rounds: [], cost: Infinity };
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT && bestResult.cost > 0; attempt++) {
    const rounds = createInitialRounds(playerIds, plannedRoundCount, pastRounds, getRandom);
    const result = yield* searchSeats(problem, rounds.map(listIndexes), getRandom);
    if (result.cost < bestResult.cost) bestResult = result;
  }

  return bestResult.rounds.map((seats) => {
    const ids = seats.flatMap((index) => allIds[index] ?? []);
    return Array.from({ length: ids.length / ROTATION_SEAT_COUNT }, (_, tableIndex) =>
      createRotationTable(ids.slice(tableIndex * ROTATION_SEAT_COUNT)),
    );
  });
}

/**
 * Returns rounds of tables. For up to 12 rounds, and fewer rounds than players, nobody has the same
 * partner twice, sit-outs differ by at most one, and no two meet as opponents more often than the
 * mean, rounded up, plus one. The same arguments always give the same schedule.
 */
export function scheduleRotation(
  playerIds: readonly string[],
  roundCount: number,
): RotationTable[][] {
  if (playerIds.length < ROTATION_SEAT_COUNT)
    throw new Error(`playerIds must hold at least 4 ids, but holds ${playerIds.length}`);
  return runTask(planRounds(playerIds, roundCount, []));
}

/** Orders the partners and the sides of each table, so that equal pairings compare equal. */
function normalizeRounds(rounds: RotationRounds): string[][][][] {
  return rounds.map((tables) => tables.map((sides) => sides.map((ids) => [...ids].sort()).sort()));
}

/**
 * Returns the round after `pastRounds`. It follows `scheduleRotation` for as long as the past rounds
 * did. After a change of entrants, it plans the remaining rounds around those that were played.
 */
export function* drawRotationRound(
  playerIds: readonly string[],
  roundCount: number,
  pastRounds: RotationRounds,
): Task<RotationTable[]> {
  // After a withdrawal the past rounds cannot match the schedule, whose search can take seconds.
  const hasWithdrawal = pastRounds.flat(3).some((id) => !playerIds.includes(id));
  const schedule = hasWithdrawal ? [] : yield* planRounds(playerIds, roundCount, []);
  const isOnSchedule = isEqual(
    normalizeRounds(schedule.slice(0, pastRounds.length)),
    normalizeRounds(pastRounds),
  );
  const [nextRound = []] = isOnSchedule
    ? schedule.slice(pastRounds.length)
    : yield* planRounds(playerIds, roundCount, pastRounds);
  return nextRound;
}
