import { MAX_NOTES_LENGTH } from '../limits';
import { truncateText } from '../names';
import { DEFAULT_RULES, type GameRules } from '../records/game';
import { getLeaderSeats } from '../scoring';
import { isWithinLength } from '../textLength';
import { deriveChildId } from './ids';
import type { ImportReport } from './importReport';
import type { DraftParticipant } from './participants';
import { roundScore, sumScores } from './scores';
import type { ImportedGame, ImportedMatch, ImportedParticipant, WinDirection } from './types';

/** A match whose game may still be unknown. */
export interface MatchDraft extends Pick<
  ImportedMatch,
  'id' | 'formerId' | 'startedAt' | 'endedAt' | 'status' | 'notes'
> {
  participants: DraftParticipant[];
  /** If false, the game's rule decides the winners. */
  hasStatedWinners: boolean;
}

export function createOpenEndedRules(direction: WinDirection): GameRules {
  return { ...DEFAULT_RULES, winRule: `${direction}_open_ended`, allowNegative: true };
}

export function limitNotes(notes: string, report: ImportReport): string {
  if (isWithinLength(notes, MAX_NOTES_LENGTH)) return notes;
  report.addRowAdjustment('notesShortened');
  return truncateText(notes, MAX_NOTES_LENGTH);
}

export function getLeadingSeats(draft: MatchDraft, rules: GameRules): number[] {
  return getLeaderSeats(
    rules,
    draft.participants.map(({ score }) => score),
  );
}

function roundOptionalScore(score: number | null): number | null {
  return score === null ? null : roundScore(score);
}

export function completeDraft(
  draft: MatchDraft,
  game: ImportedGame | null,
  rules: GameRules | null,
): ImportedMatch {
  const { id, formerId, startedAt, endedAt, status, notes, hasStatedWinners } = draft;
  const leaderSeats = rules && !hasStatedWinners ? getLeadingSeats(draft, rules) : [];
  const participants = draft.participants.map((participant, seat): ImportedParticipant => {
    const { players, team, score, rank, isWinner } = participant;
    const roundPoints = participant.roundPoints?.map(roundOptionalScore);
    return {
      id: deriveChildId(id, 'participant', seat),
      players,
      playerNames: players.map(({ name }) => name),
      team,
      total: roundPoints && score !== null ? sumScores(roundPoints) : roundOptionalScore(score),
      roundPoints,
      rank,
      isWinner: status === 'finished' && (isWinner || leaderSeats.includes(seat)),
    };
  });
  return {
    id,
    formerId,
    startedAt,
    endedAt,
    status,
    notes,
    game,
    rules,
    participants,
    record: null,
  };
}
