import { findDuplicateMatches } from '../championship/duplicateMatches';
import { listAllEntrantIds } from '../championship/entrants';
import type { Championship } from '../records/championship';
import type { Game } from '../records/game';
import { getCompetitorId, type Match } from '../records/match';
import type { Player } from '../records/player';
import type { Team } from '../records/team';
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

const UNPLAYED = { playedCount: 0, lastPlayedAt: 0 };

function addUsage(usageById: Map<string, RecordUsage>, id: string, usage: RecordUsage): void {
  const total = usageById.get(id);
  if (total) {
    total.playedCount += usage.playedCount;
    total.lastPlayedAt = Math.max(total.lastPlayedAt, usage.lastPlayedAt);
  } else {
    usageById.set(id, { ...usage });
  }
}

/** Uses the ids as stored, so that the result stays valid when the roster is edited. */
export function countMatchUsage(matches: readonly Match[]): UsageById {
  const usageById = new Map<string, RecordUsage>();
  const duplicates = findDuplicateMatches(matches);
  for (const match of matches) {
    const isPlayed = match.status === 'finished' && !match.isForfeit && !duplicates.has(match);
    const usage: RecordUsage = {
      referencedBy: 'match',
      playedCount: isPlayed ? 1 : 0,
      lastPlayedAt: isPlayed ? match.startedAt : 0,
    };
    addUsage(usageById, match.gameId, usage);
    for (const participant of match.participants) {
      addUsage(usageById, getCompetitorId(participant), usage);
      for (const memberId of participant.memberIds) addUsage(usageById, memberId, usage);
    }
  }
  return usageById;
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
