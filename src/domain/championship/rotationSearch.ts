// Simulated annealing over the seats of rotating partners. A player is an index, and a round is a
// list of players: seats 4t and 4t + 1 play seats 4t + 2 and 4t + 3.
import { sumBy } from '../sumBy';
import type { Task } from '../task';

export const ROTATION_SEAT_COUNT = 4;

const MAX_STEP_COUNT = 30_000;
/** A few players can have no solution, and their search is exhausted early. */
const STEPS_PER_SEAT = 550;
const STEPS_PER_YIELD = 250;
const REPEATED_PARTNER_COST = 2;
/** The probability of accepting a move that raises the cost by 1. */
const UPHILL_PROBABILITY = 0.06;
const PROBABILITY_RESOLUTION = 1_000_000;

/** Returns an integer from 0, inclusive, to `limit`, exclusive. */
export type RandomSource = (limit: number) => number;

/** Park and Miller's generator. It is seeded, so that every device draws the same rounds. */
export function createRandomSource(seed: number): RandomSource {
  let state = seed;
  return (limit) => {
    state = (state * 48_271) % 2_147_483_647;
    return state % limit;
  };
}

export interface SearchProblem {
  playerCount: number;
  /** These rounds are counted, and never changed. */
  pastRounds: readonly (readonly number[])[];
  maxOpponentCount: number;
}

export interface SearchResult {
  rounds: number[][];
  /** 0 if no partner repeats and no two opponents meet too often. */
  cost: number;
}

type TableCounter = (seats: readonly number[], tableIndex: number, change: 1 | -1) => number;

/** The counter adds or removes one table, and returns the resulting change of the cost. */
function createTableCounter({ playerCount, maxOpponentCount }: SearchProblem): TableCounter {
  const partnerCounts = new Uint8Array(playerCount ** 2);
  const opponentCounts = new Uint8Array(playerCount ** 2);

  /** Adds `change` to the count of a pair, and returns the change of its excess over `limit`. */
  function countPair(
    counts: Uint8Array,
    limit: number,
    change: number,
    first = 0,
    second = 0,
  ): number {
    const index = Math.min(first, second) * playerCount + Math.max(first, second);
    const count = counts[index] ?? 0;
    counts[index] = count + change;
    return Math.max(0, count + change - limit) - Math.max(0, count - limit);
  }

  return (seats, tableIndex, change) => {
    const start = tableIndex * ROTATION_SEAT_COUNT;
    let cost = 0;
    for (let side = 0; side < 2; side++) {
      const seat = start + 2 * side;
      const partnerSeat = start + 2 * side + 1;
      cost +=
        REPEATED_PARTNER_COST *
        countPair(partnerCounts, 1, change, seats[seat], seats[partnerSeat]);
      for (let opponentSeat = start + 2; opponentSeat < start + 4; opponentSeat++)
        cost += countPair(
          opponentCounts,
          maxOpponentCount,
          change,
          seats[start + side],
          seats[opponentSeat],
        );
    }
    return cost;
  };
}

function countRound(countTable: TableCounter, seats: readonly number[]): number {
  let cost = 0;
  for (let index = 0; index < seats.length / ROTATION_SEAT_COUNT; index++)
    cost += countTable(seats, index, 1);
  return cost;
}

/** Swaps two runs of `length` seats, and returns the change of the cost. A second call undoes it. */
function swapSeats(
  countTable: TableCounter,
  seats: number[],
  firstSeat: number,
  secondSeat: number,
  length: number,
): number {
  const firstTableIndex = Math.floor(firstSeat / ROTATION_SEAT_COUNT);
  const secondTableIndex = Math.floor(secondSeat / ROTATION_SEAT_COUNT);
  const countTables = (change: 1 | -1): number =>
    countTable(seats, firstTableIndex, change) +
    (firstTableIndex === secondTableIndex ? 0 : countTable(seats, secondTableIndex, change));

  const removedCost = countTables(-1);
  for (let offset = 0; offset < length; offset++) {
    const player = seats[firstSeat + offset] ?? 0;
    seats[firstSeat + offset] = seats[secondSeat + offset] ?? 0;
    seats[secondSeat + offset] = player;
  }
  return removedCost + countTables(1);
}

function isMoveAccepted(costChange: number, getRandom: RandomSource): boolean {
  if (costChange <= 0) return true;
  const probability = UPHILL_PROBABILITY ** costChange;
  return getRandom(PROBABILITY_RESOLUTION) < PROBABILITY_RESOLUTION * probability;
}

/** Reorders the seats within each of `rounds`, so who sits out stays the same. */
export function* searchSeats(
  problem: SearchProblem,
  rounds: number[][],
  getRandom: RandomSource,
): Task<SearchResult> {
  const countTable = createTableCounter(problem);
  for (const seats of problem.pastRounds) countRound(countTable, seats);
  let cost = sumBy(rounds, (seats) => countRound(countTable, seats));
  const copyResult = (): SearchResult => ({ rounds: rounds.map((seats) => [...seats]), cost });
  let bestResult = copyResult();

  const stepCount = Math.min(MAX_STEP_COUNT, STEPS_PER_SEAT * rounds.flat().length);
  for (let step = 0; step < stepCount && cost > 0; step++) {
    if (step % STEPS_PER_YIELD === 0) yield step / stepCount;
    const seats = rounds[getRandom(rounds.length)] ?? [];
    // Swapping two pairs changes opponents only. Swapping two players changes partners too.
    const length = 1 + getRandom(2);
    const firstSeat = getRandom(seats.length / length) * length;
    const secondSeat = getRandom(seats.length / length) * length;
    const costChange = swapSeats(countTable, seats, firstSeat, secondSeat, length);
    if (!isMoveAccepted(costChange, getRandom)) {
      swapSeats(countTable, seats, firstSeat, secondSeat, length);
      continue;
    }
    cost += costChange;
    if (cost < bestResult.cost) bestResult = copyResult();
  }
  return bestResult;
}
