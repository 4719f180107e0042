import { getDealerPosition } from '../match/dealer';
import type { Match, Participant } from '../records/match';
import { rotateItems } from '../rotateItems';
import { countMembers, getMemberKey, listEnteredMemberKeys, type Hand } from './bidsHands';

export interface HandPlayer {
  memberKey: string;
  participant: Participant;
  memberIndex: number;
  isDealer: boolean;
}

/** A complete hand keeps the players that it had, whoever has joined or left since. */
function listMemberIndexes({ round, isComplete }: Hand, participant: Participant): number[] {
  const { key, leftAt } = participant;
  const enteredKeys = listEnteredMemberKeys(round, key).filter(
    (memberKey) => leftAt === undefined || round?.tricks?.[memberKey],
  );
  const expectedCount = isComplete || leftAt !== undefined ? 0 : countMembers(participant);
  const indexes = [
    ...Array.from({ length: expectedCount }, (_, memberIndex) => memberIndex),
    ...enteredKeys.map((memberKey) => Number(memberKey.slice(key.length + 1))),
  ];
  return [...new Set(indexes)];
}

/** In bidding order: from the dealer's left, with partners sitting apart. */
export function listHandPlayers(match: Match, hand: Hand): HandPlayer[] {
  const dealer = getDealerPosition(match, hand.index);
  const players = match.participants
    .flatMap((participant) =>
      listMemberIndexes(hand, participant).map((memberIndex) => ({
        memberKey: getMemberKey(participant.key, memberIndex),
        participant,
        memberIndex,
        isDealer: dealer?.seat === participant.seat && dealer.memberIndex === memberIndex,
      })),
    )
    .sort(
      (first, second) =>
        first.memberIndex - second.memberIndex || first.participant.seat - second.participant.seat,
    );
  const firstIndex = players.findIndex(({ isDealer }) => isDealer) + 1;
  return rotateItems(players, firstIndex);
}
