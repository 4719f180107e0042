import { listAllEntrantIds } from '../championship/entrants';
import type { Championship } from '../records/championship';
import type { Game } from '../records/game';
import { getCompetitorId, isCompetitor, type Match } from '../records/match';
import type { Player } from '../records/player';
import type { Team } from '../records/team';
import { hasCountedResult } from '../statistics/countedMatches';
import type { RosterAliases } from './aliases';
import { listCanonicalRecords, resolveId, type Roster } from './roster';

export type ArchivableCollection = 'players' | 'teams' | 'games';
export type ArchivableRecord = Player | Team | Game;

export interface RecordUsage {
  /** The kind of record that references this one, and so prevents its deletion. */
  referencedBy: 'match' | 'championship' | 'team';
  /** Finished matches without forfeits and duplicates. A player's count includes their team matches. */
  playedCount: number;
  /** 0 if `playedCount` is 0. */
  lastPlayedAt: number;
}

/** Has an entry for each player, team and game that is in use, and for no other. */
export type UsageById = ReadonlyMap<string, RecordUsage>;

interface UsageCounter extends RecordUsage {
  /** Keeps a competitor whom a merge left with two seats in one match from counting twice. */
  lastCountedMatch: Match | null;
}

const UNPLAYED = { playedCount: 0, lastPlayedAt: 0 };

function addUsage(usageById: Map<string, RecordUsage>, id: string, usage: RecordUsage): void {
  const { referencedBy, playedCount, lastPlayedAt } = usage;
  const total = usageById.get(id);
  if (total) {
    total.playedCount += playedCount;
    total.lastPlayedAt = Math.max(total.lastPlayedAt, lastPlayedAt);
  } else {
    usageById.set(id, { referencedBy, playedCount, lastPlayedAt });
  }
}

/**
 * `duplicateMatches` is the result of `findDuplicateMatches`. It takes `aliases` and no roster, so
 * that the result stays valid after any edit of the roster but a merge.
 */
export function countMatchUsage(
  matches: readonly Match[],
  duplicateMatches: readonly Match[] = [],
  aliases: RosterAliases = {},
): UsageById {
  const countersById = new Map<string, UsageCounter>();
  function ensureCounter(storedId: string): UsageCounter {
    const id = aliases[storedId] ?? storedId;
    const counter = countersById.get(id) ?? {
      referencedBy: 'match',
      ...UNPLAYED,
      lastCountedMatch: null,
    };
    countersById.set(id, counter);
    return counter;
  }

  function addReference(id: string, match: Match, isPlayed: boolean): void {
    const counter = countersById.get(id) ?? ensureCounter(id);
    if (!isPlayed || counter.lastCountedMatch === match) return;
    counter.playedCount++;
    counter.lastPlayedAt = Math.max(counter.lastPlayedAt, match.startedAt);
    counter.lastCountedMatch = match;
  }

  const duplicates = new Set(duplicateMatches);
  for (const match of matches) {
    const isPlayed = hasCountedResult(match) && !duplicates.has(match);
    addReference(match.gameId, match, isPlayed);
    for (const participant of match.participants) {
      if (isCompetitor(participant)) addReference(getCompetitorId(participant), match, isPlayed);
      for (const memberId of participant.memberIds) addReference(memberId, match, isPlayed);
    }
  }
  return countersById;
}

/** Sums results of `countMatchUsage` after merges, and adds championships and team memberships. */
export function computeUsage(
  roster: Roster,
  matchUsages: readonly UsageById[],
  championships: readonly Championship[],
): UsageById {
  const usageById = new Map<string, RecordUsage>();
  for (const matchUsage of matchUsages) {
    for (const [id, usage] of matchUsage) addUsage(usageById, resolveId(roster, id), usage);
  }
  for (const championship of championships) {
    if (championship.deleted) continue;
    for (const id of [championship.gameId, ...listAllEntrantIds(championship)])
      addUsage(usageById, resolveId(roster, id), { referencedBy: 'championship', ...UNPLAYED });
  }
  for (const team of listCanonicalRecords(roster.teamsById)) {
    if (resolveDeletion(team, usageById).deleted) continue;
    for (const id of team.memberIds)
      addUsage(usageById, resolveId(roster, id), { referencedBy: 'team', ...UNPLAYED });
  }
  return usageById;
}

/** One device can delete a record while another uses it offline. It then counts as archived. */
export function resolveDeletion<T extends ArchivableRecord>(record: T, usageById: UsageById): T {
  return record.deleted && usageById.has(record.id)
    ? { ...record, deleted: false, archived: true }
    : record;
}
