import { getJsonBytes } from '../jsonBytes';
import { getNextTimestamp, type EditContext } from '../records/base';
import type { Match } from '../records/match';
import { ENTRY_FIELDS, type Round } from '../records/round';
import { sumBy } from '../sumBy';
import { editMatch } from './edits';

// The rest of a 512 kB shard holds one more round, the notes, the rules and the participants.
const MAX_ROUNDS_BYTES = 460_000;
const SEPARATOR_BYTES = 1;

type EntryField = (typeof ENTRY_FIELDS)[number];

/** Holds only the entries to change. `undefined` removes an entry. */
export type RoundChanges = Pick<Round, 'deleted'> & {
  [Field in EntryField]?: Partial<NonNullable<Round[Field]>>;
};

function getRoundsBytes({ rounds }: Match): number {
  return sumBy(rounds, (round) => getJsonBytes(round) + SEPARATOR_BYTES);
}

/** Limits the deleted rounds and typed calculations that the round count alone does not. */
export function isMatchFull(match: Match): boolean {
  return getRoundsBytes(match) > MAX_ROUNDS_BYTES;
}

function countDeletedRounds({ rounds }: Match): number {
  return rounds.filter(({ deleted }) => deleted).length;
}

/** A deletion adds a marker, but a full match accepts it: a wrong round must stay removable. */
export function isGrowingFullMatch(match: Match, editedMatch: Match): boolean {
  return (
    isMatchFull(match) &&
    getRoundsBytes(editedMatch) > getRoundsBytes(match) &&
    countDeletedRounds(editedMatch) <= countDeletedRounds(match)
  );
}

export function hasEntries(round: Round): boolean {
  return ENTRY_FIELDS.some((field) => Object.keys(round[field] ?? {}).length > 0);
}

/** `pointsBySeat` holds `null` for a participant without a score. */
export function createScores(
  { participants }: Pick<Match, 'participants'>,
  pointsBySeat: readonly (number | null)[],
): Round['scores'] {
  return Object.fromEntries(
    participants.flatMap(({ key, seat }) => {
      const points = pointsBySeat[seat] ?? null;
      return points === null ? [] : [[key, { points }]];
    }),
  );
}

export function appendRound(match: Match, round: Omit<Round, 'createdAt'>, now: number): Match {
  const createdAt = getNextTimestamp(match.rounds.at(-1)?.createdAt ?? 0, now);
  // A deletion covers only the scores that existed then, so a new score restores the match.
  const changes = { rounds: [...match.rounds, { ...round, createdAt }], deleted: false };
  return editMatch(match, changes, now);
}

export function addRound(
  match: Match,
  pointsBySeat: readonly (number | null)[],
  { now, createId }: Pick<EditContext, 'now' | 'createId'>,
): Match {
  return appendRound(match, { id: createId(), scores: createScores(match, pointsBySeat) }, now);
}

function applyRoundChanges(round: Round, changes: RoundChanges): Round {
  const changedMaps = ENTRY_FIELDS.filter((field) => changes[field]).map((field) => {
    const entries = Object.entries<unknown>({ ...round[field], ...changes[field] });
    return [field, Object.fromEntries(entries.filter(([, entry]) => entry !== undefined))] as const;
  });
  const isDeleted = changes.deleted ?? round.deleted;
  return { ...round, ...Object.fromEntries(changedMaps), deleted: isDeleted ? true : undefined };
}

export function editRound(
  match: Match,
  roundId: string,
  changes: RoundChanges,
  now: number,
): Match {
  const rounds = match.rounds.map((round) =>
    round.id === roundId ? applyRoundChanges(round, changes) : round,
  );
  return editMatch(match, { rounds }, now);
}

/**
 * Edits a round whose `id` is the same on every device, such as a hand or a category row. It is
 * created empty if missing, so that each entry gets a timestamp and merges with the other devices'.
 * Unless `changes` says otherwise, a deleted round comes back, as one does after an undo.
 */
export function upsertRound(
  match: Match,
  { id, kind }: Pick<Round, 'id' | 'kind'>,
  changes: RoundChanges,
  now: number,
): Match {
  const hasRound = match.rounds.some((round) => round.id === id);
  const emptyRound = { id, scores: {}, ...(kind && { kind }) };
  const matchWithRound = hasRound ? match : appendRound(match, emptyRound, now);
  return editRound(matchWithRound, id, { deleted: false, ...changes }, now);
}
