import { negateInteger } from '../integers';
import { editRound, hasEntries, upsertRound, type RoundChanges } from '../match/roundEdits';
import { getPlayedRounds, type Match } from '../records/match';
import type { Score } from '../records/round';
import type { TurnPosition } from './turns';

/** Every device derives the same id for the next row. A row that an undo emptied is used again. */
function getNextRowId(match: Match): string {
  const rows = match.rounds.filter(({ kind }) => !kind);
  const lastRowIndex = rows.map(({ deleted }) => !deleted).lastIndexOf(true);
  const emptiedRow = rows.slice(lastRowIndex + 1).find((row) => !hasEntries(row));
  return emptiedRow?.id ?? `turn-${rows.length + 1}`;
}

/**
 * Writes turns to the row with `rowId`, or to the next row if that is `null`. An `undefined` score
 * clears a turn, and a row without turns is deleted.
 */
export function saveTurns(
  match: Match,
  rowId: string | null,
  scores: RoundChanges['scores'],
  now: number,
): Match {
  const id = rowId ?? getNextRowId(match);
  const editedMatch = upsertRound(match, { id }, { scores }, now);
  const isRowEmpty = getPlayedRounds(editedMatch).some((row) => row.id === id && !hasEntries(row));
  return isRowEmpty ? editRound(editedMatch, id, { deleted: true }, now) : editedMatch;
}

/** Saving one turn twice, as a double tap does, writes the same cell again. */
export function saveTurn(match: Match, turn: TurnPosition, score: Score, now: number): Match {
  const rowId = getPlayedRounds(match)[turn.rowIndex]?.id ?? null;
  return saveTurns(match, rowId, { [turn.key]: score }, now);
}

/** `leftovers` holds, by participant key, the points that each was left with. */
export function saveClosingAdjustment(
  match: Match,
  leftovers: Record<string, { value: number; expression?: string }>,
  now: number,
): Match {
  const scores = Object.entries(leftovers).map(
    ([key, leftover]) => [key, { ...leftover, points: negateInteger(leftover.value) }] as const,
  );
  const row = { id: 'closing', kind: 'closing' } as const;
  return upsertRound(match, row, { scores: Object.fromEntries(scores) }, now);
}
