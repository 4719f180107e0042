// Reads the hands of a match. A hand is a round whose id holds its number, so that two devices
// enter the same hand, and clearing one moves no other.
import { getPlayedRounds, type Match, type Participant } from '../records/match';
import type { Round } from '../records/round';
import { sumBy } from '../sumBy';
import { scoreHand, type BidEntry, type HandScore } from './bidsFormulas';
import { getBidsSettings, getHandCount, getHandSize, type PlayerCounts } from './bidsHandSizes';
import { getPresentParticipants } from './shared';

const UNNAMED_SIDE_SIZE = 2;

export interface Hand {
  index: number;
  /** Absent until the first bid. */
  round: Round | undefined;
  size: number;
  /** True once every player with a bid has tricks. */
  isComplete: boolean;
  /** By participant key, for each participant whose inputs are complete. */
  scores: Map<string, HandScore>;
}

export interface HandHistory {
  /** The hands that have an entry, by ascending index. */
  hands: Hand[];
  /** Also returns a hand without an entry. */
  getHand: (index: number) => Hand;
  /** The first hand that is not complete. */
  currentHand: Hand;
  completedCount: number;
  /** `null` if only points end the match. */
  handCount: number | null;
  /** By participant key. */
  bagCounts: Map<string, number>;
}

export function getHandId(handIndex: number): string {
  return `hand-${handIndex + 1}`;
}

/** `null` if `roundId` is not a hand's. */
export function parseHandIndex(roundId: string): number | null {
  const handNumber = /^hand-([1-9]\d{0,3})$/.exec(roundId)?.[1];
  return handNumber ? Number(handNumber) - 1 : null;
}

export function getMemberKey(participantKey: string, memberIndex: number): string {
  return `${participantKey}-${memberIndex}`;
}

export function countMembers({ playerId, memberIds }: Participant): number {
  if (playerId !== null) return 1;
  return memberIds.length > 0 ? memberIds.length : UNNAMED_SIDE_SIZE;
}

/** False for a round that holds points alone, such as an imported one. */
export function hasBidInputs({ bids, tricks }: Round): boolean {
  return bids !== undefined || tricks !== undefined;
}

/** Returns the keys of the participant's players who have a bid or tricks in `round`. */
export function listEnteredMemberKeys(round: Round | undefined, participantKey: string): string[] {
  return Object.keys({ ...round?.bids, ...round?.tricks })
    .filter((memberKey) => memberKey.startsWith(`${participantKey}-`))
    .sort();
}

export function getBidEntry(round: Round | undefined, memberKey: string): BidEntry | undefined {
  const bid = round?.bids?.[memberKey];
  const tricks = round?.tricks?.[memberKey];
  if (!bid || !tricks) return undefined;
  return { bid: bid.bid, isBlind: bid.isBlind, tricks: tricks.tricks, bonus: tricks.bonus };
}

/** Empty if the participant has no input in `round`, and `null` if one of its inputs is missing. */
export function listBidEntries(round: Round, participantKey: string): BidEntry[] | null {
  const entries = listEnteredMemberKeys(round, participantKey).map((memberKey) =>
    getBidEntry(round, memberKey),
  );
  return entries.every((entry) => entry !== undefined) ? entries : null;
}

function isHandComplete(match: Match, round: Round): boolean {
  if (!hasBidInputs(round)) return Object.keys(round.scores).length > 0;
  return (
    Object.keys(round.tricks ?? {}).length > 0 &&
    getPresentParticipants(match).every(({ key }) => listBidEntries(round, key) !== null)
  );
}

function listHandRounds(match: Match): { index: number; round: Round }[] {
  return getPlayedRounds(match)
    .map((round, roundIndex) => ({ index: parseHandIndex(round.id) ?? roundIndex, round }))
    .filter(
      ({ round }) => Object.keys({ ...round.scores, ...round.bids, ...round.tricks }).length > 0,
    )
    .sort((first, second) => first.index - second.index);
}

export function getHandHistory(match: Match): HandHistory {
  const rules = match.ruleSnapshot;
  const { formula } = getBidsSettings(rules);
  const handRounds = listHandRounds(match);
  const presentCount = sumBy(getPresentParticipants(match), countMembers);
  function countPlayers(round: Round): number {
    const enteredCount = Object.keys({ ...round.bids, ...round.tricks }).length;
    const isFinal = enteredCount > 0 && isHandComplete(match, round);
    return isFinal ? enteredCount : Math.max(enteredCount, presentCount);
  }
  const initial = handRounds[0] ? countPlayers(handRounds[0].round) : presentCount;
  const currentCounts: PlayerCounts = { initial, current: presentCount };
  const bagCounts = new Map<string, number>();

  const hands = handRounds.map(({ index, round }): Hand => {
    const size = getHandSize(rules, index, { initial, current: countPlayers(round) });
    const scores = new Map<string, HandScore>();
    for (const { key } of match.participants) {
      const entries = listBidEntries(round, key);
      if (!entries?.length) continue;
      const score = scoreHand(formula, entries, size, bagCounts.get(key) ?? 0);
      scores.set(key, score);
      bagCounts.set(key, score.bagCount);
    }
    return { index, round, size, isComplete: isHandComplete(match, round), scores };
  });

  const handsByIndex = new Map(hands.map((hand) => [hand.index, hand]));
  let currentIndex = 0;
  while (handsByIndex.get(currentIndex)?.isComplete) currentIndex++;
  const getHand = (index: number): Hand =>
    handsByIndex.get(index) ?? {
      index,
      round: undefined,
      size: getHandSize(rules, index, currentCounts),
      isComplete: false,
      scores: new Map(),
    };
  return {
    hands,
    getHand,
    currentHand: getHand(currentIndex),
    completedCount: hands.filter(({ isComplete }) => isComplete).length,
    handCount: getHandCount(rules, currentCounts),
    bagCounts,
  };
}
