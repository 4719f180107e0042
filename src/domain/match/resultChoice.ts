import isEqual from 'fast-deep-equal';
import { listRanks } from '../ranks';
import type { Match } from '../records/match';
import { finishMatch, type FinishOptions } from './edits';
import { getFinalTotals, getMatchRanks, getWinnerSeats, listRankedParticipants } from './results';

/** How the user decides a result. */
export interface ResultChoice {
  /** `rule` leaves it to the scores, and `none` gives the match no winner. */
  kind: 'rule' | 'single' | 'shared' | 'order' | 'none';
  /** The winners, or for `order` the participants ranked so far. */
  keys: readonly string[];
}

/** What the scores say. `keys`, `totals` and `ranks` are indexed by seat. */
export interface RuleResult {
  /** A choice holds these, since another device can reorder the seats while it is made. */
  keys: readonly string[];
  totals: readonly (number | null)[];
  ranks: readonly number[];
  winnerSeats: readonly number[];
}

export const RULE_CHOICE: ResultChoice = { kind: 'rule', keys: [] };

export function getRuleResult(match: Match): RuleResult {
  const finishedMatch = finishMatch(match, {}, match.startedAt);
  return {
    keys: match.participants.map(({ key }) => key),
    totals: getFinalTotals(finishedMatch),
    ranks: getMatchRanks(finishedMatch),
    winnerSeats: getWinnerSeats(finishedMatch),
  };
}

/** Returns the choice that gave a finished match its result. */
export function getStoredChoice(match: Match): ResultChoice {
  const { participants, manualRanks, isWinnerManual, winnerParticipantIds } = match;
  if (manualRanks)
    return { kind: 'order', keys: listRankedParticipants(match).map(({ key }) => key) };
  if (!isWinnerManual) return RULE_CHOICE;
  const keys = participants
    .filter(({ id }) => winnerParticipantIds.includes(id))
    .map(({ key }) => key);
  if (keys.length === 0) return { kind: 'none', keys };
  return { kind: keys.length === 1 ? 'single' : 'shared', keys };
}

function listSeats({ keys }: RuleResult, chosenKeys: readonly string[]): number[] {
  return chosenKeys.map((key) => keys.indexOf(key)).filter((seat) => seat >= 0);
}

export function getChosenWinnerSeats(choice: ResultChoice, result: RuleResult): readonly number[] {
  if (choice.kind === 'rule') return result.winnerSeats;
  const seats = listSeats(result, choice.keys);
  return choice.kind === 'order' ? seats.slice(0, 1) : seats;
}

/** Between two participants a shared win is a draw, so it needs no further tap. */
export function changeChoiceKind(
  choice: ResultChoice,
  kind: ResultChoice['kind'],
  result: RuleResult,
): ResultChoice {
  if (kind === choice.kind) return choice;
  if (kind !== 'shared') return { kind, keys: [] };
  const winnerSeats = getChosenWinnerSeats(choice, result);
  const isDraw = result.keys.length === 2;
  return { kind, keys: result.keys.filter((_, seat) => isDraw || winnerSeats.includes(seat)) };
}

/** A tap names the one winner, unless the user has asked for several winners or for an order. */
export function pickParticipant(
  { kind, keys }: ResultChoice,
  key: string,
  result: RuleResult,
): ResultChoice {
  const isToggled = kind === 'order' || (kind === 'shared' && result.keys.length > 2);
  if (!isToggled) return { kind: 'single', keys: [key] };
  return {
    kind,
    keys: keys.includes(key) ? keys.filter((other) => other !== key) : [...keys, key],
  };
}

/** Those who were not ranked by hand follow in the order of their scores. */
function getChosenRanks(choice: ResultChoice, result: RuleResult): number[] {
  const rankedSeats = listSeats(result, choice.keys);
  const entries = result.ranks.map((ruleRank, seat) => ({
    chosenIndex: rankedSeats.includes(seat) ? rankedSeats.indexOf(seat) : rankedSeats.length,
    ruleRank,
  }));
  return listRanks(
    entries,
    (first, second) => first.chosenIndex - second.chosenIndex || first.ruleRank - second.ruleRank,
  );
}

/** Picking the one whom the scores name leaves the result to them, so it follows a correction. */
export function getFinishOptions(choice: ResultChoice, result: RuleResult): FinishOptions {
  const confirmsRule =
    choice.kind === 'single' && isEqual(listSeats(result, choice.keys), result.winnerSeats);
  if (choice.kind === 'rule' || confirmsRule) return {};
  if (choice.kind === 'order' && choice.keys.length > 0)
    return { ranks: getChosenRanks(choice, result) };
  return { winnerSeats: listSeats(result, choice.keys) };
}

export interface ResultRequirements {
  /** For a knockout fixture. */
  requiresSingleWinner?: boolean;
  /** Every participant needs a score or a rank, except the last, whose rank follows. */
  requiresOrder?: boolean;
}

/** Elsewhere the rule only delays the end, and the user may still finish on a tie. */
export function requiresSingleWinner({ fixtureId, ruleSnapshot }: Match): boolean {
  return fixtureId !== null && ruleSnapshot.requiresSingleWinner;
}

/** A series awards points by rank, so a winner alone would give all the others second place. */
export function requiresOrder({ championshipId, fixtureId }: Match): boolean {
  return championshipId !== null && fixtureId === null;
}

type ResultError = 'singleWinner' | 'winnerRequired' | 'orderRequired';

export function findResultError(
  choice: ResultChoice,
  result: RuleResult,
  requirements: ResultRequirements,
): ResultError | null {
  const winnerCount = getChosenWinnerSeats(choice, result).length;
  const unorderedKeys = result.keys.filter(
    (key, seat) => result.totals[seat] === null && !choice.keys.includes(key),
  );
  if (requirements.requiresOrder && unorderedKeys.length > 1) return 'orderRequired';
  if (requirements.requiresSingleWinner && winnerCount !== 1) return 'singleWinner';
  return winnerCount === 0 && choice.kind !== 'none' ? 'winnerRequired' : null;
}
