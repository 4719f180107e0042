import { useCallback, useState } from 'react';
import type { KeypadKey } from '../../../components/Keypad';
import { applyFieldKey, type EntryField } from '../../../domain/match/keypadEntry';
import { BLANK_ENTRY, type Entries, type Entry } from '../../../domain/match/roundDraft';

interface EntriesOptions {
  /** The participant keys of the rows, in order. */
  keys: readonly string[];
  initialKey: string | undefined;
  savedEntries: Entries;
  getInitialEdits: () => Entries;
  maxDigitCount: number | undefined;
}

interface EntriesState {
  /** Only what the user changed. Every other row shows the saved score as it is now. */
  edits: Entries;
  selectedKey: string;
  selection: EntryField['selection'];
}

export interface EntriesEditor extends Pick<EntriesState, 'edits' | 'selectedKey'> {
  getEntry: (key: string) => Entry;
  selectKey: (key: string) => void;
  /** Changes the entries of `keys` in one step, and selects the text of the selected one. */
  changeEntries: (keys: readonly string[], getChanges: (key: string) => Partial<Entry>) => void;
  pressKey: (key: KeypadKey) => void;
}

export function useEntries(options: EntriesOptions): EntriesEditor {
  const { keys, initialKey = '', savedEntries, getInitialEdits, maxDigitCount } = options;
  const [state, setState] = useState<EntriesState>(() => ({
    edits: getInitialEdits(),
    selectedKey: keys.includes(initialKey) ? initialKey : (keys[0] ?? ''),
    selection: 'all',
  }));
  const findEntry = (edits: Entries, key: string): Entry =>
    edits[key] ?? savedEntries[key] ?? BLANK_ENTRY;

  function applyKey({ edits, selectedKey, selection }: EntriesState, key: KeypadKey): EntriesState {
    if (key === 'action') {
      const nextKey = keys[(keys.indexOf(selectedKey) + 1) % keys.length] ?? selectedKey;
      return { edits, selectedKey: nextKey, selection: 'all' };
    }
    const entry = findEntry(edits, selectedKey);
    const field = applyFieldKey({ text: entry.text, selection }, key, maxDigitCount);
    return {
      edits: { ...edits, [selectedKey]: { ...entry, text: field.text } },
      selectedKey,
      selection: field.selection,
    };
  }

  return {
    edits: state.edits,
    selectedKey: state.selectedKey,
    getEntry: (key) => findEntry(state.edits, key),
    selectKey: useCallback(
      (selectedKey) => setState((current) => ({ ...current, selectedKey, selection: 'all' })),
      [],
    ),
    changeEntries: (changedKeys, getChanges) =>
      setState((current) => {
        const edits = { ...current.edits };
        for (const key of changedKeys)
          edits[key] = { ...findEntry(edits, key), ...getChanges(key) };
        return { ...current, edits, selection: 'all' };
      }),
    pressKey: (key) => setState((current) => applyKey(current, key)),
  };
}
