import { PODIUM_RANK_COUNT } from '../ranks';
import type { TieBreak } from '../records/championship';
import type { RankedEntrant } from './bracket';

export interface FixtureResult {
  entrantIds: readonly [string, string];
  totals: readonly [number, number];
  /** Both ids mean a draw. Neither means that both entrants lost. */
  winnerIds: readonly string[];
}

interface StandingsInput {
  /** Entrants that share a rank are returned in this order. */
  entrantIds: readonly string[];
  results: readonly FixtureResult[];
  /** One id per bye. A bye is worth a win. */
  byeIds?: readonly string[];
  /** These entrants are listed last. */
  withdrawnIds?: readonly string[];
  pointsForWin: number;
  pointsForDraw: number;
  tieBreaks: readonly TieBreak[];
  isLowestWins: boolean;
}

interface Tally {
  entrantId: string;
  playedCount: number;
  winCount: number;
  drawCount: number;
  lossCount: number;
  pointsFor: number;
  pointsAgainst: number;
  scoreDifference: number;
  standingPoints: number;
  /** The sum of the opponents' standing points. */
  buchholz: number;
}

export interface StandingsRow extends Tally {
  rank: number;
  isWithdrawn: boolean;
  /** The tie-break that puts this row above the next one, if one was needed. */
  decidingTieBreak: TieBreak | null;
}

/** Entrants that share a rank, and the tie-break that separates them from the next tier. */
interface Tier {
  tallies: Tally[];
  decidingTieBreak: TieBreak | null;
}

const EMPTY_TALLY: Omit<Tally, 'entrantId'> = {
  playedCount: 0,
  winCount: 0,
  drawCount: 0,
  lossCount: 0,
  pointsFor: 0,
  pointsAgainst: 0,
  scoreDifference: 0,
  standingPoints: 0,
  buchholz: 0,
};

/** Counts only the results in which both sides are among `entrantIds`. */
function computeTallies(entrantIds: readonly string[], input: StandingsInput): Map<string, Tally> {
  const tallies = new Map(
    entrantIds.map((entrantId) => [entrantId, { ...EMPTY_TALLY, entrantId }]),
  );

  function addSide(
    tally: Tally,
    pointsFor: number,
    pointsAgainst: number,
    result: FixtureResult,
  ): void {
    tally.playedCount++;
    tally.pointsFor += pointsFor;
    tally.pointsAgainst += pointsAgainst;
    tally.scoreDifference += pointsFor - pointsAgainst;
    if (!result.winnerIds.includes(tally.entrantId)) tally.lossCount++;
    else if (result.winnerIds.length === 1) tally.winCount++;
    else tally.drawCount++;
    tally.standingPoints =
      tally.winCount * input.pointsForWin + tally.drawCount * input.pointsForDraw;
  }

  for (const result of input.results) {
    const first = tallies.get(result.entrantIds[0]);
    if (!first) continue;
    const second = tallies.get(result.entrantIds[1]);
    if (!second) continue;
    addSide(first, result.totals[0], result.totals[1], result);
    addSide(second, result.totals[1], result.totals[0], result);
  }
  return tallies;
}

function computeOverallTallies(input: StandingsInput): Tally[] {
  const tallies = computeTallies(input.entrantIds, input);
  for (const tally of (input.byeIds ?? []).flatMap((id) => tallies.get(id) ?? [])) {
    tally.playedCount++;
    tally.winCount++;
    tally.standingPoints += input.pointsForWin;
  }
  for (const { entrantIds } of input.results) {
    const first = tallies.get(entrantIds[0]);
    const second = tallies.get(entrantIds[1]);
    if (!first || !second) continue;
    first.buchholz += second.standingPoints;
    second.buchholz += first.standingPoints;
  }
  return [...tallies.values()];
}

/** Partitions `tallies` by equal value, highest value first. */
function partitionByValue(tallies: Tally[], getValue: (tally: Tally) => number): Tally[][] {
  return [...new Set(tallies.map(getValue))]
    .sort((first, second) => second - first)
    .map((value) => tallies.filter((tally) => getValue(tally) === value));
}

/** Like `partitionByValue`, but counts only the results among `tiedTallies`. */
function partitionByMutualValue(
  tiedTallies: Tally[],
  input: StandingsInput,
  getValue: (tally: Tally) => number,
): Tally[][] {
  const tiedIds = tiedTallies.map(({ entrantId }) => entrantId);
  const mutualTallies = computeTallies(tiedIds, input);
  return partitionByValue(tiedTallies, (tally) =>
    getValue(mutualTallies.get(tally.entrantId) ?? tally),
  );
}

function applyTieBreak(tiedTallies: Tally[], tieBreak: TieBreak, input: StandingsInput): Tally[][] {
  const direction = input.isLowestWins ? -1 : 1;
  switch (tieBreak) {
    case 'score_difference':
      return partitionByValue(tiedTallies, ({ scoreDifference }) => scoreDifference * direction);
    case 'points_scored':
      return partitionByValue(tiedTallies, ({ pointsFor }) => pointsFor * direction);
    case 'most_wins':
      return partitionByValue(tiedTallies, ({ winCount }) => winCount);
    case 'buchholz':
      return partitionByValue(tiedTallies, ({ buchholz }) => buchholz);
    case 'head_to_head':
      return partitionByMutualValue(tiedTallies, input, ({ standingPoints }) => standingPoints);
    case 'tied_score_difference':
      return partitionByMutualValue(
        tiedTallies,
        input,
        (tally) => tally.scoreDifference * direction,
      );
  }
}

function breakTie(
  tiedTallies: Tally[],
  tieBreaks: readonly TieBreak[],
  input: StandingsInput,
): Tier[] {
  const [tieBreak, ...laterTieBreaks] = tieBreaks;
  if (tiedTallies.length === 1 || !tieBreak)
    return [{ tallies: tiedTallies, decidingTieBreak: null }];

  const partitions = applyTieBreak(tiedTallies, tieBreak, input);
  if (partitions.length === 1) return breakTie(tiedTallies, laterTieBreaks, input);
  return partitions.flatMap((partition, index) => {
    // `tieBreak` applies again, because head to head among fewer entrants can separate them.
    const tiers = breakTie(partition, tieBreaks, input);
    const lastTier = tiers.at(-1);
    if (lastTier && index < partitions.length - 1) lastTier.decidingTieBreak = tieBreak;
    return tiers;
  });
}

/** Orders by standing points, then by `tieBreaks`. Entrants that remain tied share a rank: 1, 1, 3. */
export function computeStandings(input: StandingsInput): StandingsRow[] {
  const { withdrawnIds = [] } = input;
  const isWithdrawn = ({ entrantId }: Tally): boolean => withdrawnIds.includes(entrantId);
  const allTallies = computeOverallTallies(input);
  const activeTallies = allTallies.filter((tally) => !isWithdrawn(tally));
  const tiers = [activeTallies, allTallies.filter(isWithdrawn)]
    .flatMap((tallies) => partitionByValue(tallies, ({ standingPoints }) => standingPoints))
    .flatMap((tiedTallies) => breakTie(tiedTallies, input.tieBreaks, input));

  const rows: StandingsRow[] = [];
  for (const { tallies, decidingTieBreak } of tiers) {
    const rank = rows.length + 1;
    for (const tally of tallies) {
      const isLastOfTier = tally === tallies.at(-1);
      rows.push({
        ...tally,
        rank,
        isWithdrawn: isWithdrawn(tally),
        decidingTieBreak: isLastOfTier ? decidingTieBreak : null,
      });
    }
  }
  return rows;
}

/** Ranks 1 to 3 of a final table, among those who played and did not withdraw. */
export function getTablePodium(
  rows: readonly Pick<StandingsRow, 'entrantId' | 'rank' | 'playedCount' | 'isWithdrawn'>[],
): RankedEntrant[] {
  return rows
    .filter((row) => row.rank <= PODIUM_RANK_COUNT && row.playedCount > 0 && !row.isWithdrawn)
    .map(({ entrantId, rank }) => ({ entrantId, rank }));
}
