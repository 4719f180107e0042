import type { Roster } from '../roster/roster';
import type { CompetitorIndex } from './competitorIndex';
import { computeHeadToHead, countMeetings, type HeadToHeadRow } from './headToHead';
import { scanMatches } from './matchScan';
import { computeOverview, type CompetitorResult, type Overview } from './overview';
import type { RankingRow } from './rankings';
import type { RatingPoint } from './ratings';
import { computeTeamPlay } from './teamPlay';

const MIN_RIVAL_MEETING_COUNT = 2;
// Added to both terms of the gap ratio, so that 12–11 is closer than 1–1.
const GAP_SMOOTHING = 2;

export type Rival = HeadToHeadRow & { meetingCount: number };

/** What the page of a player or a team shows. */
export interface CompetitorSummary {
  /** A player's individual matches, or a team's matches. */
  overview: Overview;
  /** A player's matches in teams and ad hoc pairs. Empty for a team. */
  memberOverview: Overview;
  /** After each decisive match of `overview`, oldest first. */
  ratingPoints: RatingPoint[];
  /** By wins, among `rankedCount` players or teams. */
  rank: number | undefined;
  rankedCount: number;
  closestRival: Rival | undefined;
  bestPartner: RankingRow | undefined;
}

function getGapRatio({ aheadCount, behindCount, meetingCount }: Rival): number {
  return (Math.abs(aheadCount - behindCount) + GAP_SMOOTHING) / (meetingCount + GAP_SMOOTHING);
}

function findClosestRival(results: readonly CompetitorResult[], roster: Roster): Rival | undefined {
  return computeHeadToHead(results, roster)
    .map((row) => ({ ...row, meetingCount: countMeetings(row) }))
    .filter(({ meetingCount }) => meetingCount >= MIN_RIVAL_MEETING_COUNT)
    .sort((first, second) => getGapRatio(first) - getGapRatio(second))[0];
}

/** Reads only the matches of `competitorId`, which must be canonical. */
export function computeCompetitorSummary(
  index: CompetitorIndex,
  roster: Roster,
  competitorId: string,
): CompetitorSummary {
  const mode = roster.teamsById.has(competitorId) ? 'teams' : 'individual';
  const matches = index.matchesById.get(competitorId) ?? [];
  const rankings = index.rankings[mode];
  const scan = scanMatches(matches, roster, competitorId);
  const teamPlay = computeTeamPlay(mode === 'teams' ? [] : matches, roster, competitorId);
  return {
    ratingPoints: index.ratingHistories[mode].get(competitorId) ?? [],
    overview: computeOverview([...scan.results].reverse()),
    memberOverview: computeOverview([...teamPlay.results].reverse()),
    rank: rankings.find(({ id }) => id === competitorId)?.rank,
    rankedCount: rankings.length,
    closestRival: findClosestRival(scan.results, roster),
    bestPartner: teamPlay.bestPartners[0],
  };
}
