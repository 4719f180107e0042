import { isInRange, type TimeRange } from '../periods';
import { getCompetitorId, isCompetitor, type Match, type Participant } from '../records/match';
import { resolveId, type Roster } from '../roster/roster';

/** A `null` field does not restrict the matches. */
export interface StatisticsFilter {
  gameId: string | null;
  championshipId: string | null;
  range: TimeRange | null;
}

export const NO_FILTER: StatisticsFilter = { gameId: null, championshipId: null, range: null };

/** False for a forfeit, and for a match that is active, abandoned or deleted. */
export function hasCountedResult({ status, deleted, isForfeit }: Match): boolean {
  return status === 'finished' && !deleted && !isForfeit;
}

/**
 * Returns the matches that count in statistics and pass the filter, in their given order. `matches`
 * must be without the duplicates of `findDuplicateMatches`.
 */
export function filterCountedMatches(
  matches: readonly Match[],
  { gameId, championshipId, range } = NO_FILTER,
): Match[] {
  return matches.filter(
    (match) =>
      hasCountedResult(match) &&
      (gameId === null || match.gameId === gameId) &&
      (championshipId === null || match.championshipId === championshipId) &&
      isInRange(match.startedAt, range),
  );
}

export function isWinner(match: Match, participant: Participant): boolean {
  return match.winnerParticipantIds.includes(participant.id);
}

/**
 * A merge can leave a competitor with two seats in one match, which still counts once: with the
 * first seat that won, or else with the first seat.
 */
export function chooseParticipant(
  match: Match,
  earlier: Participant | undefined,
  later: Participant,
): Participant {
  return !earlier || (isWinner(match, later) && !isWinner(match, earlier)) ? later : earlier;
}

/** Maps each player's or team's id, after merges, to its participant. */
export function indexParticipants(match: Match, roster: Roster): Map<string, Participant> {
  const participantsById = new Map<string, Participant>();
  for (const participant of match.participants.filter(isCompetitor)) {
    const id = resolveId(roster, getCompetitorId(participant));
    participantsById.set(id, chooseParticipant(match, participantsById.get(id), participant));
  }
  return participantsById;
}

/** False for a match that everyone or no one won, in which nobody beat anybody. */
export function isDecisive({ winnerParticipantIds, participants }: Match): boolean {
  return winnerParticipantIds.length > 0 && winnerParticipantIds.length < participants.length;
}
