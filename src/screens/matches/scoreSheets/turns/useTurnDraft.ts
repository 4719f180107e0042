import { useEffect, useState } from 'react';
import { applyEntryKey, type EntryKey } from '../../../../domain/match/keypadEntry';
import type { Match } from '../../../../domain/records/match';
import type { TurnPosition } from '../../../../domain/scoreSheets/turns';
import { useAppDispatch } from '../../../../store/hooks';
import { loadRoundDrafts, storeRoundDrafts } from '../../../../store/matches/draftThunks';

interface DraftState extends TurnPosition {
  /** Absent until a key is pressed or the stored draft has loaded. */
  text?: string;
}

interface TurnDraft {
  text: string;
  pressKey: (entryKey: EntryKey) => void;
}

function getDraftId(rowIndex: number): string {
  return `turn-${rowIndex}`;
}

/** The unsaved entry of `turn`, persisted in device storage. */
export function useTurnDraft({ id, ownerId, status }: Match, turn: TurnPosition): TurnDraft {
  const dispatch = useAppDispatch();
  const [draft, setDraft] = useState<DraftState>(turn);
  // The text belongs to one turn: it must not pass to the next after a save, an undo or a sync.
  if (draft.rowIndex !== turn.rowIndex || draft.key !== turn.key) setDraft({ ...turn, text: '' });
  const { rowIndex, key, text } = draft;

  useEffect(() => {
    if (text === undefined) {
      void dispatch(loadRoundDrafts({ id, ownerId })).then((drafts) => {
        const entry = drafts[getDraftId(rowIndex)]?.edits[key];
        if (entry) setDraft((current) => ({ text: entry.text, ...current }));
      });
      return;
    }
    const edits = { [key]: { text, isPhaseMade: false } };
    const hasDraft = text !== '' && status === 'active';
    const drafts = hasDraft ? { [getDraftId(rowIndex)]: { edits, savedEntries: {} } } : {};
    dispatch(storeRoundDrafts({ id, ownerId }, drafts));
  }, [dispatch, id, ownerId, status, rowIndex, key, text]);

  return {
    text: text ?? '',
    pressKey: (entryKey) =>
      setDraft((current) => ({ ...current, text: applyEntryKey(current.text ?? '', entryKey) })),
  };
}
