import type { TieBreak } from '../records/championship';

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
}

export interface StandingsRow extends Tally {
  rank: number;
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
};

/** Counts only the results in which both sides are among `entrantIds`. */
function computeTallies(entrantIds: readonly string[], input: StandingsInput): Map<string, Tally> {
  const tallies = new Map(
    entrantIds.map((entrantId) => [entrantId, { ...EMPTY_TALLY, entrantId }]),
  );

  function addSide(tally: Tally, scored: number, conceded: number, result: FixtureResult): void {
    tally.playedCount++;
    tally.pointsFor += scored;
    tally.pointsAgainst += conceded;
    tally.scoreDifference += scored - conceded;
    if (!result.winnerIds.includes(tally.entrantId)) tally.lossCount++;
    else if (result.winnerIds.length === 1) tally.winCount++;
    else tally.drawCount++;
    tally.standingPoints =
      tally.winCount * input.pointsForWin + tally.drawCount * input.pointsForDraw;
  }

  for (const result of input.results) {
    const first = tallies.get(result.entrantIds[0]);
    const second = first && tallies.get(result.entrantIds[1]);
    if (!first || !second) continue;
    addSide(first, result.totals[0], result.totals[1], result);
    addSide(second, result.totals[1], result.totals[0], result);
  }
  return tallies;
}

/** Partitions `tallies` by equal value, highest value first. */
function partitionByValue(tallies: Tally[], getValue: (tally: Tally) => number): Tally[][] {
  return [...new Set(tallies.map(getValue))]
    .sort((first, second) => second - first)
    .map((value) => tallies.filter((tally) => getValue(tally) === value));
}

function applyTieBreak(tied: Tally[], tieBreak: TieBreak, input: StandingsInput): Tally[][] {
  const direction = input.isLowestWins ? -1 : 1;
  switch (tieBreak) {
    case 'score_difference':
      return partitionByValue(tied, ({ scoreDifference }) => scoreDifference * direction);
    case 'points_scored':
      return partitionByValue(tied, ({ pointsFor }) => pointsFor * direction);
    case 'head_to_head': {
      const tiedIds = tied.map(({ entrantId }) => entrantId);
      const mutualTallies = computeTallies(tiedIds, input);
      return partitionByValue(
        tied,
        ({ entrantId }) => mutualTallies.get(entrantId)?.standingPoints ?? 0,
      );
    }
  }
}

function breakTie(tied: Tally[], tieBreaks: readonly TieBreak[], input: StandingsInput): Tier[] {
  const [tieBreak, ...laterTieBreaks] = tieBreaks;
  if (tied.length === 1 || !tieBreak) return [{ tallies: tied, decidingTieBreak: null }];

  const partitions = applyTieBreak(tied, tieBreak, input);
  if (partitions.length === 1) return breakTie(tied, laterTieBreaks, input);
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
  const allTallies = [...computeTallies(input.entrantIds, input).values()];
  const tiers = partitionByValue(allTallies, ({ standingPoints }) => standingPoints).flatMap(
    (tied) => breakTie(tied, input.tieBreaks, input),
  );

  const rows: StandingsRow[] = [];
  for (const { tallies, decidingTieBreak } of tiers) {
    const rank = rows.length + 1;
    for (const tally of tallies) {
      const isLastOfTier = tally === tallies.at(-1);
      rows.push({ ...tally, rank, decidingTieBreak: isLastOfTier ? decidingTieBreak : null });
    }
  }
  return rows;
}
