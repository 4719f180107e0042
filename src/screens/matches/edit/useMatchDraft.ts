import isEqual from 'fast-deep-equal';
import { useMemo, useState } from 'react';
import { editMatch } from '../../../domain/match/edits';
import {
  getLimitTexts,
  overrideLimits,
  type LimitErrors,
  type LimitTexts,
} from '../../../domain/match/limitOverrides';
import { applyLineupEdits, type LineupEdit } from '../../../domain/match/lineupEdits';
import { MAX_NOTES_LENGTH } from '../../../domain/limits';
import type { Match } from '../../../domain/records/match';
import { isWithinLength } from '../../../domain/textLength';

export interface MatchDraft {
  /** The stored match with the line-up edits so far. */
  preview: Match;
  limitTexts: LimitTexts;
  limitErrors: LimitErrors;
  notes: string;
  areNotesTooLong: boolean;
  isDirty: boolean;
  isValid: boolean;
  addEdit: (edit: LineupEdit) => void;
  /** Absent while there is no line-up edit. */
  undoEdit: (() => void) | undefined;
  changeLimits: (texts: Partial<LimitTexts>) => void;
  changeNotes: (notes: string) => void;
  applyDraft: (match: Match, now: number) => Match;
}

/** Holds only what the user changed, so that saving keeps what another device changed meanwhile. */
export function useMatchDraft(match: Match): MatchDraft {
  const [edits, setEdits] = useState<LineupEdit[]>([]);
  const [typedLimits, setTypedLimits] = useState<Partial<LimitTexts>>({});
  const [typedNotes, setTypedNotes] = useState<string>();

  const preview = useMemo(() => applyLineupEdits(match, edits, match.updatedAt), [match, edits]);
  const limitTexts = { ...getLimitTexts(match.ruleSnapshot), ...typedLimits };
  const hasNewLimits = !isEqual(limitTexts, getLimitTexts(match.ruleSnapshot));
  const { rules, errors } = overrideLimits(match.ruleSnapshot, limitTexts);
  const limitErrors = hasNewLimits ? errors : {};
  const notes = typedNotes ?? match.notes;
  const areNotesTooLong = !isWithinLength(notes.trim(), MAX_NOTES_LENGTH);

  function applyDraft(current: Match, now: number): Match {
    const changes = {
      ...(hasNewLimits && { ruleSnapshot: rules }),
      ...(typedNotes !== undefined && { notes: typedNotes.trim() }),
    };
    return editMatch(applyLineupEdits(current, edits, now), changes, now);
  }

  return {
    preview,
    limitTexts,
    limitErrors,
    notes,
    areNotesTooLong,
    isDirty: edits.length > 0 || hasNewLimits || notes !== match.notes,
    isValid: Object.keys(limitErrors).length === 0 && !areNotesTooLong,
    addEdit: (edit) => setEdits((current) => [...current, edit]),
    undoEdit: edits.length > 0 ? () => setEdits(edits.slice(0, -1)) : undefined,
    changeLimits: (texts) => setTypedLimits({ ...typedLimits, ...texts }),
    changeNotes: setTypedNotes,
    applyDraft,
  };
}
