// Converts a hand's draft to and from the text entries in which every sheet's drafts are stored.
import { getCurrentEdits, type Entries, type RoundDraft } from '../match/roundDraft';
import type { Round } from '../records/round';
import type { HandDraft } from './bidsDraft';

const BLIND_NIL_TEXT = 'blind';

/** An entry's key is the draft's field and the member key, as in "tricks:a-0". */
function createEntries({ bids, tricks, bonuses }: HandDraft): Entries {
  const entries: Entries = {};
  function addEntry(key: string, value: number | string): void {
    entries[key] = { text: String(value), isPhaseMade: false };
  }
  for (const [key, { bid, isBlind }] of Object.entries(bids))
    addEntry(`bids:${key}`, isBlind ? BLIND_NIL_TEXT : bid);
  for (const [key, count] of Object.entries(tricks)) addEntry(`tricks:${key}`, count);
  for (const [key, bonus] of Object.entries(bonuses)) addEntry(`bonuses:${key}`, bonus);
  return entries;
}

function createSavedEntries(round: Round | undefined): Entries {
  const saved: HandDraft = { bids: round?.bids ?? {}, tricks: {}, bonuses: {} };
  for (const [key, { tricks, bonus = 0 }] of Object.entries(round?.tricks ?? {})) {
    saved.tricks[key] = tricks;
    saved.bonuses[key] = bonus;
  }
  return createEntries(saved);
}

export function serializeHandDraft(draft: HandDraft, round: Round | undefined): RoundDraft {
  return { edits: createEntries(draft), savedEntries: createSavedEntries(round) };
}

/** Drops each edit of an input that has changed in `round` since it was stored. */
export function parseHandDraft(
  stored: RoundDraft | undefined,
  round: Round | undefined,
): HandDraft {
  const draft: HandDraft = { bids: {}, tricks: {}, bonuses: {} };
  const edits = getCurrentEdits(stored, createSavedEntries(round));
  for (const [entryKey, { text }] of Object.entries(edits)) {
    const [field, key = ''] = entryKey.split(':');
    if (field === 'tricks' || field === 'bonuses') draft[field][key] = Number(text);
    if (field === 'bids')
      draft.bids[key] = text === BLIND_NIL_TEXT ? { bid: 0, isBlind: true } : { bid: Number(text) };
  }
  return draft;
}
