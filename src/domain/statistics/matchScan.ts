import {
  getCompetitorId,
  isCompetitor,
  type Match,
  type MatchMode,
  type Participant,
} from '../records/match';
import { resolveId, type Roster } from '../roster/roster';
import { chooseParticipant, isWinner } from './countedMatches';
import type { CompetitorResult } from './overview';
import type { IdentifiedTally } from './tallies';

export interface MatchScan {
  /** One for each player and team that has a match. */
  tallies: (IdentifiedTally & { mode: MatchMode })[];
  /** The results of `competitorId`, in the order of the matches. */
  results: CompetitorResult[];
}

interface WinCounter extends IdentifiedTally {
  mode: MatchMode;
  isSelected: boolean;
  /** These keep a competitor whom a merge left with two seats from counting twice. */
  lastPlayedMatch: Match | null;
  lastWonMatch: Match | null;
}

/**
 * Collects the inputs of the rankings and of the overview in one pass, with one lookup and no
 * allocation per participant, because reading a long history dominates the time of both.
 */
export function scanMatches(
  countedMatches: readonly Match[],
  roster: Roster,
  competitorId?: string,
): MatchScan {
  // A merged id and its canonical id share one counter.
  const countersById = new Map<string, WinCounter>();
  function ensureCounter(id: string, mode: MatchMode): WinCounter {
    const canonicalId = resolveId(roster, id);
    const counter = countersById.get(canonicalId) ?? {
      id: canonicalId,
      mode,
      isSelected: canonicalId === competitorId,
      playedCount: 0,
      winCount: 0,
      lastPlayedMatch: null,
      lastWonMatch: null,
    };
    countersById.set(id, counter).set(canonicalId, counter);
    return counter;
  }

  const results: CompetitorResult[] = [];
  for (const match of countedMatches) {
    let selected: Participant | undefined;
    for (const participant of match.participants) {
      if (!isCompetitor(participant)) continue;
      const id = getCompetitorId(participant);
      const counter = countersById.get(id) ?? ensureCounter(id, match.mode);
      if (counter.isSelected) selected = chooseParticipant(match, selected, participant);
      if (counter.lastPlayedMatch !== match) {
        counter.playedCount++;
        counter.lastPlayedMatch = match;
      }
      if (counter.lastWonMatch !== match && isWinner(match, participant)) {
        counter.winCount++;
        counter.lastWonMatch = match;
      }
    }
    if (!selected) continue;
    const { seat, finalTotal } = selected;
    results.push({ match, seat, total: finalTotal, isWin: isWinner(match, selected) });
  }
  return { tallies: [...new Set(countersById.values())], results };
}
