import { runTask, type Task } from '../task';
import { maximizeMatching, reduceMatchingCost, setMates, UNMATCHED } from './matching';

interface SwissEntrant {
  entrantId: string;
  standingPoints: number;
}

interface SwissInput {
  /** In rank order. */
  standings: readonly SwissEntrant[];
  playedPairs: readonly (readonly [string, string])[];
  /** The entrants that have had a bye. */
  byeEntrantIds: readonly string[];
}

interface SwissRound {
  /** The best-ranked entrant's pair comes first. */
  pairs: [string, string][];
  byeEntrantId: string | null;
}

/** Above the sum of any squared differences in points. */
const REMATCH_COST = 1e9;

/** Equal for both orders of the ids. */
function getPairKey([firstId, secondId]: readonly [string, string]): string {
  return firstId < secondId ? `${firstId} ${secondId}` : `${secondId} ${firstId}`;
}

/** Within each group of equal points, the top half meets the bottom half. An odd one moves down. */
function pairHalves(
  entrants: readonly SwissEntrant[],
  indexes: readonly number[],
): [number, number][] {
  const [top, ...others] = indexes;
  if (top === undefined) return [];
  const groupSize = indexes.filter(
    (index) => entrants[index]?.standingPoints === entrants[top]?.standingPoints,
  ).length;
  const [opponent = top] = others.splice(Math.max(0, Math.floor(groupSize / 2) - 1), 1);
  return [[top, opponent], ...pairHalves(entrants, others)];
}

/** Pairs an even number of entrants with the fewest rematches, and then with the closest points. */
function* pairEntrants(
  entrants: readonly SwissEntrant[],
  playedKeys: ReadonlySet<string>,
): Task<{ pairs: [string, string][]; rematchCount: number }> {
  const costs = entrants.map((first) =>
    entrants.map(
      (second) =>
        (playedKeys.has(getPairKey([first.entrantId, second.entrantId])) ? REMATCH_COST : 0) +
        (first.standingPoints - second.standingPoints) ** 2,
    ),
  );
  const getCost = (first: number, second: number): number => costs[first]?.[second] ?? Infinity;
  const isNewPair = (first: number, second: number): boolean =>
    getCost(first, second) < REMATCH_COST;
  const mates = entrants.map(() => UNMATCHED);

  const indexes = [...entrants.keys()];
  for (const pair of pairHalves(entrants, indexes)) if (isNewPair(...pair)) setMates(mates, pair);
  yield* maximizeMatching(mates, isNewPair);
  const rematches = pairHalves(
    entrants,
    indexes.filter((index) => mates[index] === UNMATCHED),
  );
  for (const pair of rematches) setMates(mates, pair);
  yield* reduceMatchingCost(mates, getCost);

  const pairs = mates.flatMap((mate, index): [string, string][] => {
    const first = entrants[index];
    const second = entrants[mate];
    return first && second && index < mate ? [[first.entrantId, second.entrantId]] : [];
  });
  return { pairs, rematchCount: rematches.length };
}

/** The entrants with the fewest byes, lowest first. */
function listByeCandidateIds({ standings, byeEntrantIds }: SwissInput): string[] {
  const ids = standings.map(({ entrantId }) => entrantId).reverse();
  const byeCounts = ids.map((id) => byeEntrantIds.filter((byeId) => byeId === id).length);
  const minimumCount = Math.min(...byeCounts);
  return ids.filter((_id, index) => byeCounts[index] === minimumCount);
}

/**
 * Pairs equal points where possible, and makes no rematch while another pairing exists. The bye
 * goes to the lowest entrant that has had none, or to the next one up if that avoids a rematch.
 */
export function* drawSwissRound(input: SwissInput): Task<SwissRound> {
  const { standings, playedPairs } = input;
  const playedKeys = new Set(playedPairs.map(getPairKey));
  const byeCandidateIds = standings.length % 2 === 0 ? [null] : listByeCandidateIds(input);
  let bestRound: SwissRound = { pairs: [], byeEntrantId: null };
  let bestRematchCount = Infinity;
  for (const byeEntrantId of byeCandidateIds) {
    const entrants = standings.filter(({ entrantId }) => entrantId !== byeEntrantId);
    const { pairs, rematchCount } = yield* pairEntrants(entrants, playedKeys);
    if (rematchCount < bestRematchCount) {
      bestRound = { pairs, byeEntrantId };
      bestRematchCount = rematchCount;
    }
    if (rematchCount === 0) break;
  }
  return bestRound;
}

/** Runs `drawSwissRound` in one step. */
export function pairSwissRound(input: SwissInput): SwissRound {
  return runTask(drawSwissRound(input));
}
