import type { TimeRange } from '../../domain/periods';
import type { MatchMode } from '../../domain/records/match';
import type { Profile } from '../../domain/roster/profiles';
import type { Roster } from '../../domain/roster/roster';
import type { Statistics } from '../../domain/statistics/statistics';
import type { TeamPlay } from '../../domain/statistics/teamPlay';

export interface StatsReportData extends Statistics {
  source: { roster: Roster };
  selection: {
    view: 'overview' | 'rankings';
    mode: MatchMode;
    gameId: string | null;
    includesTeamMatches: boolean;
  };
  range: TimeRange | null;
  championshipName: string | undefined;
  now: number;
  profile: Profile;
  /** Ratings are computed only while they are on screen. Otherwise `rankings` is ordered by wins. */
  showsRatings: boolean;
  teamPlay: TeamPlay;
  /** True if the competitor has a match under the filters, alone or in a team. */
  hasOverview: boolean;
  getGameName: (gameId: string) => string;
}
