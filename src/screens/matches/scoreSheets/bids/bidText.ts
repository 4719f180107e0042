import { MAX_ROUND_POINTS } from '../../../../domain/limits';
import type { Match } from '../../../../domain/records/match';
import type { BidFormula } from '../../../../domain/records/scoreSheet';
import type { Profile } from '../../../../domain/roster/profiles';
import type { HandError } from '../../../../domain/scoreSheets/bidsDraft';
import type { BidEntry } from '../../../../domain/scoreSheets/bidsFormulas';
import { countMembers, type HandHistory } from '../../../../domain/scoreSheets/bidsHands';
import { getBidsSettings } from '../../../../domain/scoreSheets/bidsHandSizes';
import type { HandPlayer } from '../../../../domain/scoreSheets/bidsPlayers';
import { sumBy } from '../../../../domain/sumBy';
import { formatNumber, joinDetails } from '../../../../formatters/format';
import { summarizeRules } from '../../../../formatters/ruleText';
import { translate } from '../../../../translations/translate';

export interface Bid {
  bid: number;
  isBlind?: boolean;
}

/** The user-facing term: "hand" if every deal has the same size, and otherwise "round". */
export function getHandTerm({ ruleSnapshot }: Match): 'hand' | 'round' {
  return getBidsSettings(ruleSnapshot).hands.sequence === 'fixed' ? 'hand' : 'round';
}

/** The players of an unnamed side are "Us 1" and "Us 2". */
export function getPlayerName(
  profiles: readonly Profile[],
  { participant, memberIndex }: HandPlayer,
): string {
  const { name = '', members = [] } = profiles[participant.seat] ?? {};
  const memberName = members.length === countMembers(participant) && members[memberIndex]?.name;
  return memberName || translate('bids.sidePlayer', { side: name, number: memberIndex + 1 });
}

/** "4", "Nil" or "Blind nil". */
export function formatBid({ kind }: BidFormula, { bid, isBlind }: Bid): string {
  if (kind !== 'contract' || bid > 0) return formatNumber(bid);
  return translate(isBlind ? 'bids.blindNil' : 'bids.nil');
}

/** "Bid 4", "Nil" or "Blind nil". */
export function describeBid(formula: BidFormula, bid: Bid): string {
  const text = formatBid(formula, bid);
  return formula.kind === 'contract' && bid.bid === 0 ? text : translate('bids.bid', { bid: text });
}

/** "bid 6, took 8", "nil + 4, took 6", or where `isShort`, "8 of 6". */
export function describeEntries(
  { kind }: BidFormula,
  entries: readonly BidEntry[],
  isShort: boolean,
): string {
  const tricks = sumBy(entries, (entry) => entry.tricks);
  const bid = sumBy(entries, (entry) => entry.bid);
  const nils = entries
    .filter((entry) => kind === 'contract' && entry.bid === 0)
    .map(({ isBlind }) => translate(isBlind ? 'bids.cell.blindNil' : 'bids.cell.nil'));
  if (nils.length === 0)
    return translate(`bids.cell.${isShort ? 'short' : 'long'}`, { bid, tricks });
  const parts = bid > 0 ? [...nils, formatNumber(bid)] : nils;
  return translate(`bids.cell.${isShort ? 'shortNils' : 'nils'}`, {
    bid: parts.join(' + '),
    tricks,
  });
}

export function describeHandProgress(
  match: Match,
  { currentHand, handCount }: HandHistory,
): string {
  const number = currentHand.index + 1;
  const term = getHandTerm(match);
  const title = translate(`bids.${term}.title`, { number });
  if (term === 'hand') return joinDetails(summarizeRules(match.ruleSnapshot), title);
  const cardCount = translate('bids.cardCount', { count: currentHand.size });
  if (handCount === null) return joinDetails(summarizeRules(match.ruleSnapshot), title, cardCount);
  if (number > handCount) return translate('bids.allPlayed');
  return joinDetails(translate('bids.roundOf', { number, total: handCount }), cardCount);
}

export function describeHandError({ kind }: HandError, name: string, size: number): string {
  return translate(`bids.errors.${kind}`, { name, size, limit: formatNumber(MAX_ROUND_POINTS) });
}
