import type { Match, Participant } from '../records/match';
import { resolveId, type Roster } from '../roster/roster';
import { chooseParticipant, isWinner } from './countedMatches';
import type { CompetitorResult } from './overview';
import { rankTallies, type RankingRow } from './rankings';
import { countResult, type IdentifiedTally, type WinTally } from './tallies';

/** A player's results as a member of teams and ad hoc pairs. */
export interface TeamPlay extends WinTally {
  /** In the order of the matches. */
  results: CompetitorResult[];
  /** Each team's tally covers only the matches that had the player in its line-up. */
  teams: RankingRow[];
  /** By wins together, then by win rate. Several if they are equal, and none without a win. */
  bestPartners: RankingRow[];
}

export function computeTeamPlay(
  countedMatches: readonly Match[],
  roster: Roster,
  playerId: string,
): TeamPlay {
  const teamTallies = new Map<string, IdentifiedTally>();
  const partnerTallies = new Map<string, IdentifiedTally>();
  const results: CompetitorResult[] = [];
  for (const match of countedMatches) {
    if (match.mode !== 'teams') continue;
    let side: Participant | undefined;
    for (const participant of match.participants) {
      if (participant.memberIds.some((id) => resolveId(roster, id) === playerId))
        side = chooseParticipant(match, side, participant);
    }
    if (!side) continue;

    const isWin = isWinner(match, side);
    results.push({ match, seat: side.seat, total: side.finalTotal, isWin });
    if (side.teamId !== null) countResult(teamTallies, resolveId(roster, side.teamId), isWin);
    for (const memberId of new Set(side.memberIds.map((id) => resolveId(roster, id)))) {
      if (memberId !== playerId) countResult(partnerTallies, memberId, isWin);
    }
  }

  return {
    results,
    playedCount: results.length,
    winCount: results.filter(({ isWin }) => isWin).length,
    teams: rankTallies(teamTallies.values(), roster),
    bestPartners: rankTallies(partnerTallies.values(), roster).filter(
      ({ rank, winCount }) => rank === 1 && winCount > 0,
    ),
  };
}
