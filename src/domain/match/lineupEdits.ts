import { MAX_PARTICIPANT_COUNT, MIN_PARTICIPANT_COUNT } from '../limits';
import { getNextTimestamp } from '../records/base';
import { getPlayedRounds, type Match, type Participant } from '../records/match';
import { getScoreSheetModule } from '../scoreSheets';
import { getParticipantReferences, type Competitor } from './create';
import { getDealerPosition, type DealerPosition } from './dealer';
import { editMatch } from './edits';
import { addParticipant, editParticipant, getAddedKey } from './participantEdits';
import { hasParticipantEntry } from './recompute';
import { getParticipantCompetitor, listPlayerIds } from './seating';
import { clearUnplayedScores, setStartingTotal } from './startingTotals';

/** One step of Edit match. The steps are kept as data, and applied to the match as it is on saving. */
export type LineupEdit =
  | { kind: 'add'; id: string; competitor: Competitor; startingTotal: number }
  | { kind: 'replace'; key: string; competitor: Competitor }
  | { kind: 'leave' | 'return' | 'remove'; key: string }
  | { kind: 'start'; key: string; startingTotal: number }
  | { kind: 'reorder'; keys: string[] }
  | { kind: 'dealer'; key: string; memberIndex: number };

/** Turns and categories have no hand that someone deals. Between teams, a counter's entry is one. */
function hasDealer({ status, mode, ruleSnapshot: { scoreSheet } }: Match): boolean {
  const { kind } = scoreSheet;
  const hasHands = kind === 'rounds' || kind === 'bids' || (kind === 'counter' && mode === 'teams');
  return status === 'active' && hasHands;
}

function getCurrentRoundIndex(match: Match): number {
  return match.ruleSnapshot.scoreSheet.kind === 'counter'
    ? getPlayedRounds(match).length
    : getScoreSheetModule(match).countCompletedRounds(match);
}

export function getCurrentDealer(match: Match): DealerPosition | undefined {
  return hasDealer(match) ? getDealerPosition(match, getCurrentRoundIndex(match)) : undefined;
}

function setDealer(match: Match, key: string, memberIndex: number, now: number): Match {
  const firstDealer = { key, memberIndex, roundIndex: getCurrentRoundIndex(match) };
  return editMatch(match, { firstDealer }, now);
}

/** Keeps the deal where it is while the seats change. Before the first round, the first seat deals. */
function storeCurrentDealer(match: Match, now: number): Match {
  const position = getCurrentDealer(match);
  const dealer = position && match.participants[position.seat];
  if (!dealer || getCurrentRoundIndex(match) === 0) return match;
  return setDealer(match, dealer.key, position.memberIndex, now);
}

/** Another device can have seated the same player since the step was made. */
function hasOtherSeat(match: Match, competitor: Competitor, ownKey?: string): boolean {
  const seatedIds = match.participants
    .filter(({ key }) => key !== ownKey)
    .flatMap((participant) => listPlayerIds(getParticipantCompetitor(participant, match.mode)));
  return listPlayerIds(competitor).some((id) => seatedIds.includes(id));
}

/** A fixture's sides come from the draw. */
export function hasFixedSides({ fixtureId }: Match): boolean {
  return fixtureId !== null;
}

export function canAddParticipant(match: Match): boolean {
  return !hasFixedSides(match) && match.participants.length < MAX_PARTICIPANT_COUNT;
}

export function canLeave(match: Match, { key }: Participant): boolean {
  const hasOtherPresent = match.participants.some(
    (other) => other.key !== key && other.leftAt === undefined,
  );
  return !hasFixedSides(match) && hasOtherPresent;
}

/** Someone who has played a round can only leave, so that no score is hidden. */
export function canRemove(match: Match, { id, key }: Participant): boolean {
  const hasPlayed = getPlayedRounds(match).some((round) => hasParticipantEntry(round, key));
  const isChosenWinner = match.isWinnerManual && match.winnerParticipantIds.includes(id);
  const hasEnoughOthers = match.participants.length > MIN_PARTICIPANT_COUNT;
  return !hasFixedSides(match) && hasEnoughOthers && !hasPlayed && !isChosenWinner;
}

/** Returns the number of the last played round in which the participant scored, or 0. */
export function getLastRoundNumber(match: Match, key: string): number {
  const hasScoreByRound = getPlayedRounds(match).map(({ scores }) => key in scores);
  return hasScoreByRound.lastIndexOf(true) + 1;
}

function applyLineupEdit(match: Match, edit: LineupEdit, now: number): Match {
  switch (edit.kind) {
    case 'add': {
      const { id, competitor, startingTotal } = edit;
      if (!canAddParticipant(match) || hasOtherSeat(match, competitor)) return match;
      const editedMatch = addParticipant(storeCurrentDealer(match, now), competitor, {
        now,
        createId: () => id,
      });
      return setStartingTotal(editedMatch, getAddedKey(id), startingTotal, now);
    }
    case 'replace': {
      const { key, competitor } = edit;
      if (hasFixedSides(match) || hasOtherSeat(match, competitor, key)) return match;
      const changes = { ...getParticipantReferences(competitor), label: competitor.label };
      return editParticipant(match, key, changes, now);
    }
    case 'leave': {
      const leftAt = getNextTimestamp(match.rounds.at(-1)?.createdAt ?? 0, now);
      return editParticipant(storeCurrentDealer(match, now), edit.key, { leftAt }, now);
    }
    case 'return':
      return editParticipant(storeCurrentDealer(match, now), edit.key, { leftAt: undefined }, now);
    case 'remove': {
      const participant = match.participants.find(({ key }) => key === edit.key);
      if (!participant || !canRemove(match, participant)) return match;
      const clearedMatch = clearUnplayedScores(storeCurrentDealer(match, now), edit.key, now);
      return editParticipant(clearedMatch, edit.key, { isRemoved: true }, now);
    }
    case 'start':
      return setStartingTotal(match, edit.key, edit.startingTotal, now);
    case 'reorder':
      return editMatch(storeCurrentDealer(match, now), { seatOrder: edit.keys }, now);
    case 'dealer':
      return setDealer(match, edit.key, edit.memberIndex, now);
  }
}

export function applyLineupEdits(match: Match, edits: readonly LineupEdit[], now: number): Match {
  return edits.reduce((current, edit) => applyLineupEdit(current, edit, now), match);
}
