import { MAX_NAME_LENGTH } from '../limits';
import { mergeRecords } from '../merge';
import { collapseWhitespace, createUniqueName, getDuplicateKey } from '../names';
import type { EditContext } from '../records/base';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordSet,
  type SyncedRecord,
} from '../records/collections';
import type { Game } from '../records/game';
import { editRecord, replaceRecord } from '../records/parts';
import type { Player } from '../records/player';
import type { Team } from '../records/team';
import { createRoster, getLineupKey } from '../roster/roster';

type NamedRecord = Player | Team | Game;
export type RecordCounts = Record<CollectionName, number>;

function isListed(record: SyncedRecord): boolean {
  return !record.deleted && !('mergedIntoId' in record && record.mergedIntoId !== null);
}

/** Counts without deleted and merged records. */
export function countRecords(records: RecordSet): RecordCounts {
  const entries = COLLECTION_NAMES.map((name) => [name, records[name].filter(isListed).length]);
  return Object.fromEntries(entries) as RecordCounts;
}

function hasSameName(first: NamedRecord, second: NamedRecord): boolean {
  return getDuplicateKey(first.name) === getDuplicateKey(second.name);
}

/** Returns the account's record that each guest record joins, by the guest record's id. */
function findCanonicalRecords<T extends NamedRecord>(
  guestRecords: readonly T[],
  accountRecords: readonly T[],
  isSame: (guestRecord: T, accountRecord: T) => boolean = hasSameName,
): Map<string, T> {
  const guestIds = new Set(guestRecords.map(({ id }) => id));
  const accountIds = new Set(accountRecords.map(({ id }) => id));
  const candidates = new Set(
    accountRecords.filter((record) => isListed(record) && !guestIds.has(record.id)),
  );
  const canonicalById = new Map<string, T>();
  for (const record of guestRecords) {
    if (!isListed(record) || accountIds.has(record.id)) continue;
    const canonical = [...candidates].find((candidate) => isSame(record, candidate));
    if (!canonical) continue;
    canonicalById.set(record.id, canonical);
    // Two guest records may have met in a match, so they never join the same record.
    candidates.delete(canonical);
  }
  return canonicalById;
}

/** Sets `mergedIntoId` on each guest record that has a canonical record, and unarchives that one. */
function markAsMerged<T extends NamedRecord>(
  guestRecords: readonly T[],
  canonicalById: ReadonlyMap<string, T>,
  now: number,
): { merged: T[]; unarchived: T[] } {
  const unarchived: T[] = [];
  const merged = guestRecords.map((record) => {
    const canonical = canonicalById.get(record.id);
    if (!canonical) return record;
    if (canonical.archived && !record.archived)
      unarchived.push(editRecord(canonical, { archived: false } as Partial<T>, now));
    return editRecord(record, { mergedIntoId: canonical.id } as Partial<T>, now);
  });
  return { merged, unarchived };
}

/** Numbers a team whose name the account uses for other players. */
function renameCollidingTeams(teams: Team[], accountTeams: readonly Team[], now: number): Team[] {
  const listedTeams = accountTeams.filter(isListed);
  const usedNameKeys = new Set([...listedTeams, ...teams].map(({ name }) => getDuplicateKey(name)));
  return teams.map((team) => {
    if (!isListed(team) || !listedTeams.some((other) => hasSameName(team, other))) return team;
    const name = createUniqueName(collapseWhitespace(team.name), usedNameKeys, MAX_NAME_LENGTH);
    usedNameKeys.add(getDuplicateKey(name));
    return editRecord(team, { name }, now);
  });
}

/**
 * Gives the records to `ownerId`. An id is in both sets after an interrupted move, for a ready-made
 * game, and for a file that both have imported.
 */
function changeOwner<T extends SyncedRecord>(
  guestRecords: readonly T[],
  accountRecords: readonly T[],
  { ownerId, now }: EditContext,
): T[] {
  const accountRecordsById = new Map(accountRecords.map((record) => [record.id, record]));
  return guestRecords.flatMap((guestRecord) => {
    const record = { ...guestRecord, ownerId };
    const existing = accountRecordsById.get(record.id);
    if (!existing) return [record];
    if (record.deleted) return [];
    // A player, a team or a game stays as the account has it, unless it is deleted there.
    if ('archived' in existing)
      return existing.deleted ? [replaceRecord<T>(existing, record, now)] : [];
    const merged = mergeRecords(record, existing);
    const changes = { deleted: false, deletedBy: undefined } as Partial<SyncedRecord>;
    return [merged.deleted ? editRecord(merged, changes as Partial<T>, now) : merged];
  });
}

/**
 * Returns the edits that add `guest` to `account`. Players, teams and games of the same name join
 * the account's. Ids are kept, so repeating it on any part of its result adds nothing twice.
 */
export function computeTransferEdits(
  guest: RecordSet,
  account: RecordSet,
  context: EditContext,
): RecordSet {
  const { now } = context;
  const canonicalPlayers = findCanonicalRecords(guest.players, account.players);
  const players = markAsMerged(guest.players, canonicalPlayers, now);

  const roster = createRoster([...players.merged, ...account.players], []);
  const canonicalTeams = findCanonicalRecords(
    guest.teams,
    account.teams,
    (team, other) =>
      (team.hasSuggestedName === true || hasSameName(team, other)) &&
      getLineupKey(roster, team.memberIds) === getLineupKey(roster, other.memberIds),
  );
  const teams = markAsMerged(guest.teams, canonicalTeams, now);
  const renamedTeams = renameCollidingTeams(teams.merged, account.teams, now);

  const canonicalGames = findCanonicalRecords(guest.games, account.games);
  const games = markAsMerged(guest.games, canonicalGames, now);
  const replaceGameId = <T extends { gameId: string }>(record: T): T => ({
    ...record,
    gameId: canonicalGames.get(record.gameId)?.id ?? record.gameId,
  });
  const championships = guest.championships.map(replaceGameId);
  const matches = guest.matches.filter(isListed).map(replaceGameId);

  return {
    players: [...changeOwner(players.merged, account.players, context), ...players.unarchived],
    teams: [...changeOwner(renamedTeams, account.teams, context), ...teams.unarchived],
    games: [...changeOwner(games.merged, account.games, context), ...games.unarchived],
    championships: changeOwner(championships, account.championships, context),
    matches: changeOwner(matches, account.matches, context),
  };
}
