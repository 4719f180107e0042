import isEqual from 'fast-deep-equal';
import type { Match } from '../records/match';
import { getEntryPartName } from '../records/partNames';
import { getPartTimestamp } from '../records/parts';
import { ENTRY_FIELDS, type Round } from '../records/round';
import { editRound, hasEntries, type RoundChanges } from './roundEdits';

export interface RoundVersions {
  /** Absent if the edit created the round. */
  before: Round | undefined;
  after: Round;
}

/** Returns what `undoRoundEdits` needs to revert the edit from `previousMatch` to `match`. */
export function listRoundEdits(previousMatch: Match, match: Match): RoundVersions[] {
  // An edit appends rounds or replaces them, so each keeps its index.
  return match.rounds.flatMap((after, index) => {
    const before = previousMatch.rounds[index];
    return before === after ? [] : [{ before, after }];
  });
}

/** Leaves out derived points, and each entry that another device has changed since. */
function invertEntries({ before, after }: RoundVersions, current: Round): RoundChanges {
  const changedMaps = ENTRY_FIELDS.flatMap((field) => {
    const keys = Object.keys({ ...before?.[field], ...after[field] }).filter((key) => {
      const partName = getEntryPartName(field, key);
      const isEdited =
        !before || getPartTimestamp(before, partName) !== getPartTimestamp(after, partName);
      return isEdited && isEqual(current[field]?.[key], after[field]?.[key]);
    });
    const entries = Object.fromEntries(keys.map((key) => [key, before?.[field]?.[key]]));
    return keys.length > 0 ? [[field, entries] as const] : [];
  });
  return Object.fromEntries(changedMaps);
}

function undoRoundEdit(match: Match, versions: RoundVersions, now: number): Match {
  const { before, after } = versions;
  const findRound = ({ rounds }: Match): Round => rounds.find(({ id }) => id === after.id) ?? after;
  const revertedMatch = editRound(match, after.id, invertEntries(versions, findRound(match)), now);
  if (before && !before.deleted)
    return after.deleted
      ? editRound(revertedMatch, after.id, { deleted: false }, now)
      : revertedMatch;

  // A shared row stays while it holds another device's entries.
  const wasDeletedWithEntries = before !== undefined && hasEntries(before);
  const isDeleted = wasDeletedWithEntries || !hasEntries(findRound(revertedMatch));
  return editRound(revertedMatch, after.id, { deleted: isDeleted }, now);
}

export function undoRoundEdits(match: Match, edits: readonly RoundVersions[], now: number): Match {
  return edits.reduce((current, versions) => undoRoundEdit(current, versions, now), match);
}
