// A migration must give the same result in every release, so it calls no code that can change.
import { SCHEMA_VERSION } from './base';
import { RECORD_SCHEMAS, type CollectionName, type RecordByCollection } from './collections';

type Fields = Readonly<Record<string, unknown>>;
type Migration = (fields: Fields) => Fields;

interface RoundVersion1 {
  id: string;
  createdAt: number;
  updatedAt: number;
  deleted: boolean;
  points: (number | null)[];
}

interface MatchVersion1 extends Fields {
  id: string;
  updatedAt: number;
  deleted: boolean;
  startedAt: number;
  endedAt: number | null;
  resultUpdatedAt: number;
  participants: { seat: number }[];
  rounds: RoundVersion1[];
}

// Version 1 gave imported records and their Undo timestamps that count up from 0.
const MAX_VERSION_1_IMPORT_TIMESTAMP = 1_000_000;

function getVersion2Key(seat: number): string {
  return (10 + seat).toString(36);
}

function migrateBaseToVersion2(fields: Fields): Fields {
  const hasTimestamp = fields.updatedAt !== 0;
  return { ...fields, schemaVersion: 2, ...(hasTimestamp && { baseUpdatedAt: fields.updatedAt }) };
}

function migrateRulesToVersion2(rules: unknown): Fields {
  return { ...(rules as Fields), scoreSheet: { kind: 'rounds' } };
}

function migrateRoundToVersion2(round: RoundVersion1, isTotal: boolean): Fields {
  const { id, createdAt, updatedAt, deleted, points: pointsBySeat } = round;
  const scores = pointsBySeat.flatMap((points, seat): [string, Fields][] =>
    points === null ? [] : [[getVersion2Key(seat), { points }]],
  );
  return {
    id,
    createdAt,
    scores: Object.fromEntries(scores),
    ...(deleted && { deleted }),
    ...(isTotal && { kind: 'total' }),
    ...(updatedAt !== createdAt && updatedAt !== 0 && { baseUpdatedAt: updatedAt }),
  };
}

function sumRounds(first: RoundVersion1, second: RoundVersion1): RoundVersion1 {
  const updatedAt = Math.max(first.updatedAt, second.updatedAt);
  if (second.deleted) return { ...first, updatedAt };
  const points = second.points.map((value, seat) =>
    value === null || first.deleted ? value : value + (first.points[seat] ?? 0),
  );
  return { ...first, updatedAt, points, deleted: false };
}

/**
 * Version 1 spread a large total over rounds. Imported ones, known by their ids, become the one round
 * that an import now creates. Typed ones stay apart: another device's copy may not look like a total.
 */
function migrateRoundsToVersion2({ id, rounds, startedAt, endedAt }: MatchVersion1): Fields[] {
  const importedIdPrefix = `${id.slice(0, -4)}b`;
  const importedRounds = rounds.filter((round) => round.id.startsWith(importedIdPrefix));
  const otherRounds = rounds.filter((round) => !importedRounds.includes(round));
  const firstCreatedAt = rounds[0]?.createdAt ?? 0;
  const isTypedTotal =
    endedAt === startedAt &&
    rounds.every(({ createdAt }, index) => createdAt === firstCreatedAt + index);
  return [
    ...(importedRounds.length > 0
      ? [migrateRoundToVersion2(importedRounds.reduce(sumRounds), true)]
      : []),
    ...otherRounds.map((round) => migrateRoundToVersion2(round, isTypedTotal)),
  ];
}

function migrateMatchToVersion2(fields: Fields): Fields {
  const match = fields as MatchVersion1;
  const { resultUpdatedAt, ...otherFields } = match;
  const { startedAt, endedAt, deleted, updatedAt } = match;
  const durationMs = endedAt === null ? null : Math.max(0, endedAt - startedAt);
  return {
    ...migrateBaseToVersion2(otherFields),
    ruleSnapshot: migrateRulesToVersion2(match.ruleSnapshot),
    durationMs,
    endedAt: durationMs === null ? null : startedAt + durationMs,
    participants: match.participants.map((participant) => ({
      ...participant,
      key: getVersion2Key(participant.seat),
    })),
    rounds: migrateRoundsToVersion2(match),
    ...(resultUpdatedAt !== 0 && { editedAt: { result: resultUpdatedAt } }),
    ...(deleted && updatedAt <= MAX_VERSION_1_IMPORT_TIMESTAMP && { deletedBy: 'importUndo' }),
  };
}

/** By collection, then by the version that the migration reads. */
const MIGRATIONS: Record<CollectionName, Record<number, Migration | undefined>> = {
  players: { 1: migrateBaseToVersion2 },
  teams: { 1: migrateBaseToVersion2 },
  games: {
    1: (fields) => ({
      ...migrateRulesToVersion2(migrateBaseToVersion2(fields)),
      mergedIntoId: null,
    }),
  },
  championships: {
    1: (fields) => ({
      ...migrateBaseToVersion2(fields),
      ruleSnapshot: migrateRulesToVersion2(fields.ruleSnapshot),
      entrantChanges: {},
      pairings: {},
    }),
  },
  matches: { 1: migrateMatchToVersion2 },
};

/**
 * Upgrades a stored record to `SCHEMA_VERSION`, and keeps its ids and `updatedAt`. Returns `fields`
 * itself if no migration reads its version. It does not validate, and can throw on invalid `fields`.
 */
export function migrateRecord<Name extends CollectionName>(
  collectionName: Name,
  fields: Fields,
): RecordByCollection[Name] {
  const migration = MIGRATIONS[collectionName][Number(fields.schemaVersion)];
  return migration
    ? migrateRecord(collectionName, migration(fields))
    : (fields as RecordByCollection[Name]);
}

type ParsedRecord<Name extends CollectionName> =
  { record: RecordByCollection[Name] } | { reason: 'invalid' | 'newerSchema'; error: unknown };

/** Migrates and validates. Devices and functions share it, so they read the same documents. */
export function parseRecord<Name extends CollectionName>(
  collectionName: Name,
  fields: Fields,
): ParsedRecord<Name> {
  try {
    return { record: RECORD_SCHEMAS[collectionName].parse(migrateRecord(collectionName, fields)) };
  } catch (error) {
    const isNewer = Number(fields.schemaVersion) > SCHEMA_VERSION;
    return { reason: isNewer ? 'newerSchema' : 'invalid', error };
  }
}
