import { getPlayedRounds, type Match, type Participant } from '../records/match';
import { resolveId, type Roster } from '../roster/roster';
import { isBidMade } from '../scoreSheets/bidsFormulas';
import { getBidEntry, getMemberKey, countMembers } from '../scoreSheets/bidsHands';
import { getRowId, type CategoryRow } from '../scoreSheets/categoriesRows';
import { isLowestWins } from '../scoring';

export interface BidTally {
  bidCount: number;
  madeCount: number;
}

export interface CategoryAverage {
  row: CategoryRow;
  /** In points, over the matches in which the cell was filled. */
  average: number;
}

export interface TurnStatistics {
  best: { points: number; match: Match };
  /** A pass counts as a turn of 0 points. */
  average: number;
  turnCount: number;
}

export interface InputStatistics {
  bids: BidTally;
  /** The part of `bids` that was 0. */
  zeroBids: BidTally;
  /** In the row order of the newest match. */
  categories: CategoryAverage[];
  turns: TurnStatistics | null;
}

interface Appearance {
  match: Match;
  participant: Participant;
  /** `null` if the competitor is the participant itself, and not one of its players. */
  memberIndex: number | null;
}

function listAppearances(matches: readonly Match[], roster: Roster, id: string): Appearance[] {
  const isSelected = (otherId: string | null): boolean =>
    otherId !== null && resolveId(roster, otherId) === id;
  return matches.flatMap((match) => {
    const participant = match.participants.find(({ playerId, teamId, memberIds }) =>
      [playerId, teamId, ...memberIds].some(isSelected),
    );
    if (!participant) return [];
    const index = participant.memberIds.findIndex(isSelected);
    return { match, participant, memberIndex: index === -1 ? null : index };
  });
}

function countBid(tally: BidTally, isMade: boolean): void {
  tally.bidCount++;
  if (isMade) tally.madeCount++;
}

function tallyBids(appearances: Appearance[]): Pick<InputStatistics, 'bids' | 'zeroBids'> {
  const bids = { bidCount: 0, madeCount: 0 };
  const zeroBids = { ...bids };
  for (const { match, participant, memberIndex } of appearances) {
    const { scoreSheet } = match.ruleSnapshot;
    if (scoreSheet.kind !== 'bids') continue;
    const memberKeys = Array.from({ length: countMembers(participant) }, (_, index) =>
      getMemberKey(participant.key, index),
    );
    for (const round of getPlayedRounds(match)) {
      const entries = memberKeys.map((memberKey) => getBidEntry(round, memberKey));
      const sideEntries = entries.filter((entry) => entry !== undefined);
      for (const entry of memberIndex === null ? entries : [entries[memberIndex]]) {
        if (!entry) continue;
        const isMade = isBidMade(scoreSheet.formula, entry, sideEntries);
        countBid(bids, isMade);
        if (entry.bid === 0) countBid(zeroBids, isMade);
      }
    }
  }
  return { bids, zeroBids };
}

function averageCategories(appearances: Appearance[]): CategoryAverage[] {
  const sumsByRowKey = new Map<string, { row: CategoryRow; sum: number; count: number }>();
  for (const { match, participant } of appearances) {
    const { scoreSheet } = match.ruleSnapshot;
    if (scoreSheet.kind !== 'categories') continue;
    const roundsById = new Map(getPlayedRounds(match).map((round) => [round.id, round]));
    const scores = scoreSheet.rows.map(
      (row) => roundsById.get(getRowId(row))?.scores[participant.key],
    );
    if (!scores.some(Boolean)) continue;
    scoreSheet.rows.forEach((row, index) => {
      const sums = sumsByRowKey.get(row.key) ?? { row, sum: 0, count: 0 };
      sums.sum += scores[index]?.points ?? 0;
      // An optional row that stayed empty scored nothing.
      if (scores[index] !== undefined || row.isOptional) sums.count++;
      sumsByRowKey.set(row.key, sums);
    });
  }
  return [...sumsByRowKey.values()]
    .filter(({ count }) => count > 0)
    .map(({ row, sum, count }) => ({ row, average: sum / count }));
}

function summarizeTurns(appearances: Appearance[]): TurnStatistics | null {
  let best: TurnStatistics['best'] | undefined;
  let sum = 0;
  let turnCount = 0;
  for (const { match, participant } of appearances) {
    if (match.ruleSnapshot.scoreSheet.kind !== 'turns') continue;
    const direction = isLowestWins(match.ruleSnapshot) ? -1 : 1;
    for (const { scores } of getPlayedRounds(match)) {
      const points = scores[participant.key]?.points;
      if (points === undefined) continue;
      sum += points;
      turnCount++;
      // Of equal turns, the oldest is the best.
      if (!best || direction * (points - best.points) >= 0) best = { points, match };
    }
  }
  return best ? { best, average: sum / turnCount, turnCount } : null;
}

/**
 * `countedMatches` are those of one game, newest first. A player's bids include those made in a team
 * or pair. Cells and turns belong to the whole side, so they count for the side alone.
 */
export function computeInputStatistics(
  countedMatches: readonly Match[],
  roster: Roster,
  competitorId: string,
): InputStatistics {
  const appearances = listAppearances(countedMatches, roster, competitorId);
  const ownAppearances = appearances.filter(({ memberIndex }) => memberIndex === null);
  return {
    ...tallyBids(appearances),
    categories: averageCategories(ownAppearances),
    turns: summarizeTurns(ownAppearances),
  };
}
