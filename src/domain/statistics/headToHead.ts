import { getMatchRanks } from '../match/results';
import { sortByName } from '../names';
import { getProfile, type Profile } from '../roster/profiles';
import type { Roster } from '../roster/roster';
import { indexParticipants, isDecisive } from './countedMatches';
import type { CompetitorResult } from './overview';

/** An opponent, and how often the competitor finished ahead of it, behind it and tied with it. */
export interface HeadToHeadRow extends Profile {
  aheadCount: number;
  behindCount: number;
  tieCount: number;
}

export function countMeetings({ aheadCount, behindCount, tieCount }: HeadToHeadRow): number {
  return aheadCount + behindCount + tieCount;
}

/** Lists the most frequent opponent first. A match that everyone or no one won counts as tied. */
export function computeHeadToHead(
  results: readonly CompetitorResult[],
  roster: Roster,
): HeadToHeadRow[] {
  const rowsById = new Map<string, HeadToHeadRow>();
  for (const { match, seat } of results) {
    const ranks = getMatchRanks(match);
    indexParticipants(match, roster).forEach((opponent, opponentId) => {
      if (opponent.seat === seat) return;
      const row = rowsById.get(opponentId) ?? {
        ...getProfile(roster, opponentId),
        aheadCount: 0,
        behindCount: 0,
        tieCount: 0,
      };
      rowsById.set(opponentId, row);
      const rankLead = isDecisive(match) ? (ranks[opponent.seat] ?? 0) - (ranks[seat] ?? 0) : 0;
      if (rankLead > 0) row.aheadCount++;
      else if (rankLead < 0) row.behindCount++;
      else row.tieCount++;
    });
  }
  return sortByName([...rowsById.values()]).sort(
    (first, second) => countMeetings(second) - countMeetings(first),
  );
}
