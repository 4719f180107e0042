import { useCallback, useState } from 'react';
import type { KeypadKey } from '../../../components/Keypad';
import { applyEntryKey } from '../../../domain/match/keypadEntry';

interface Draft {
  /** The typed text, by seat. */
  entries: readonly string[];
  selectedSeat: number;
  /** As in a selected text field, the first digit replaces the entry instead of extending it. */
  replacesOnDigit: boolean;
}

interface RoundDraft extends Omit<Draft, 'replacesOnDigit'> {
  selectSeat: (seat: number) => void;
  pressKey: (key: KeypadKey) => void;
}

function selectDraftSeat(draft: Draft, selectedSeat: number): Draft {
  return { ...draft, selectedSeat, replacesOnDigit: true };
}

function applyDraftKey(draft: Draft, key: KeypadKey): Draft {
  const { entries, selectedSeat, replacesOnDigit } = draft;
  if (key === 'next') return selectDraftSeat(draft, (selectedSeat + 1) % entries.length);

  const currentEntry = entries[selectedSeat] ?? '';
  const isReplaced = replacesOnDigit && /^\d$/.test(key) && /\d$/.test(currentEntry);
  const nextEntry = applyEntryKey(isReplaced ? '' : currentEntry, key);
  return {
    entries: entries.map((entry, seat) => (seat === selectedSeat ? nextEntry : entry)),
    selectedSeat,
    replacesOnDigit: false,
  };
}

export function useRoundDraft(initialEntries: readonly string[], initialSeat: number): RoundDraft {
  const [draft, setDraft] = useState<Draft>({
    entries: initialEntries,
    selectedSeat: initialSeat,
    replacesOnDigit: true,
  });
  const selectSeat = useCallback(
    (seat: number) => setDraft((current) => selectDraftSeat(current, seat)),
    [],
  );
  const pressKey = useCallback(
    (key: KeypadKey) => setDraft((current) => applyDraftKey(current, key)),
    [],
  );
  return { entries: draft.entries, selectedSeat: draft.selectedSeat, selectSeat, pressKey };
}
