import { negateInteger } from '../integers';
import { getCountedRounds, getPlayedRounds, type Match } from '../records/match';
import type { Round } from '../records/round';
import type { TurnsSettings } from '../records/scoreSheet';
import { getEndLimits } from '../scoring';
import { sumBy } from '../sumBy';
import { getPresentParticipants, isGameRuleMet, replaceScores } from './shared';
import type { ScoreSheetModule } from './types';

export interface TurnPosition {
  /** An index into `getPlayedRounds`. Their count is the index of a new row. */
  rowIndex: number;
  key: string;
}

export function getTurnsSettings({ ruleSnapshot: { scoreSheet } }: Match): TurnsSettings {
  if (scoreSheet.kind !== 'turns')
    throw new Error(`Expected scoreSheet.kind "turns", received "${scoreSheet.kind}"`);
  return scoreSheet;
}

/** Returns the first free cell of the last row, or `null` if every participant has left. */
export function getNextTurn(match: Match): TurnPosition | null {
  const rows = getPlayedRounds(match);
  const participants = getPresentParticipants(match);
  const lastRow = rows.at(-1);
  const nextParticipant = lastRow && participants.find(({ key }) => !lastRow.scores[key]);
  if (nextParticipant) return { rowIndex: rows.length - 1, key: nextParticipant.key };
  return participants[0] ? { rowIndex: rows.length, key: participants[0].key } : null;
}

export function findClosingRound(match: Match): Round | undefined {
  return getCountedRounds(match).find(({ kind }) => kind === 'closing');
}

/** Each subtracts their leftover points. The only one without any went out, and adds them all. */
export function computeClosingPoints(leftovers: readonly number[]): number[] {
  const sum = sumBy(leftovers, (leftover) => leftover);
  const hasOneGoneOut = leftovers.filter((leftover) => leftover === 0).length === 1;
  return leftovers.map((leftover) =>
    leftover === 0 && hasOneGoneOut ? sum : negateInteger(leftover),
  );
}

function deriveClosingRound(round: Round): Round {
  const entries = Object.entries(round.scores);
  // An imported adjustment holds points alone.
  if (entries.some(([, { value }]) => value === undefined)) return round;
  const points = computeClosingPoints(entries.map(([, { value = 0 }]) => value));
  const scores = entries.map(
    ([key, score], index) => [key, { ...score, points: points[index] ?? 0 }] as const,
  );
  return replaceScores(round, Object.fromEntries(scores));
}

/** A turn below the opening minimum keeps its `value`, so that a correction can make it count. */
function deriveRounds(match: Match): Round[] {
  const { openingMinimum = 0 } = getTurnsSettings(match);
  const openedKeys = new Set<string>();
  return match.rounds.map((round) => {
    if (round.deleted) return round;
    if (round.kind === 'closing') return deriveClosingRound(round);
    if (openingMinimum === 0) return round;
    const scores = Object.entries(round.scores).map(([key, { value, ...score }]) => {
      const points = value ?? score.points;
      // Any positive starting total counts as having opened.
      const opensScoring = round.kind ? points > 0 : points >= openingMinimum;
      if (opensScoring) openedKeys.add(key);
      const isCounted = openedKeys.has(key) || points <= 0;
      return [
        key,
        isCounted ? { ...score, points } : { ...score, points: 0, value: points },
      ] as const;
    });
    return replaceScores(round, Object.fromEntries(scores));
  });
}

/** Returns the turn that first took a participant to the target, among those whose total still reaches it. */
export function findTargetTurn(match: Match): TurnPosition | null {
  const { targetScore } = getEndLimits(match.ruleSnapshot);
  if (targetScore === null) return null;
  const keys = getPresentParticipants(match)
    .filter(({ finalTotal }) => (finalTotal ?? 0) >= targetScore)
    .map(({ key }) => key);
  const totals = new Map<string, number>();
  let rowIndex = -1;
  for (const { kind, scores } of getCountedRounds(match)) {
    if (!kind) rowIndex++;
    for (const key of keys) {
      const total = (totals.get(key) ?? 0) + (scores[key]?.points ?? 0);
      if (total >= targetScore) return { rowIndex, key };
      totals.set(key, total);
    }
  }
  return null;
}

function countCompletedRounds(match: Match): number {
  return getNextTurn(match)?.rowIndex ?? getPlayedRounds(match).length;
}

/** True once the turns that the ending grants after `targetTurn` have been played. */
function areLastTurnsPlayed(match: Match, { rowIndex, key }: TurnPosition): boolean {
  const { ending } = getTurnsSettings(match);
  if (ending === 'immediate') return true;
  if (countCompletedRounds(match) <= rowIndex) return false;
  if (ending === 'completeRound') return true;
  const keys = getPresentParticipants(match).map((participant) => participant.key);
  const laterRows = getPlayedRounds(match).slice(rowIndex + 1);
  return keys
    .slice(0, keys.indexOf(key))
    .every((earlierKey) => laterRows.some(({ scores }) => scores[earlierKey]));
}

function isEndRuleMet(match: Match): boolean {
  if (findClosingRound(match)) return true;
  const completedCount = countCompletedRounds(match);
  const { roundLimit } = getEndLimits(match.ruleSnapshot);
  const targetTurn = findTargetTurn(match);
  const areTurnsLeft =
    targetTurn !== null &&
    !areLastTurnsPlayed(match, targetTurn) &&
    completedCount < (roundLimit ?? Infinity);
  return !areTurnsLeft && isGameRuleMet(match, completedCount);
}

export const turnsModule: ScoreSheetModule = { deriveRounds, countCompletedRounds, isEndRuleMet };

/** Returns the points that the participant's turn must reach to count, or 0 once they have opened. */
export function getOpeningRequirement(match: Match, key: string): number {
  const hasOpened = getCountedRounds(match).some(({ scores }) => (scores[key]?.points ?? 0) > 0);
  return hasOpened ? 0 : (getTurnsSettings(match).openingMinimum ?? 0);
}

export function countTurns(match: Match): number {
  return sumBy(getPlayedRounds(match), ({ scores }) => Object.keys(scores).length);
}
