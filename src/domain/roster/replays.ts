import type { PlayableGame } from '../games/templates';
import { MIN_PARTICIPANT_COUNT } from '../limits';
import type { Competitor } from '../match/create';
import { getRematchSeating, listPlayerIds } from '../match/seating';
import type { Match } from '../records/match';
import { getPresentParticipants } from '../scoreSheets/shared';
import type { Roster } from './roster';

const MAX_REPLAY_COUNT = 6;

/** A game as it is now, with the line-up of its latest match. */
export interface Replay {
  game: PlayableGame;
  competitors: Competitor[];
}

interface ReplayContext {
  roster: Roster;
  gamesById: ReadonlyMap<string, PlayableGame & { archived?: boolean; deleted?: boolean }>;
  activeMatches: readonly Match[];
}

/** `null` unless everyone who finished `match` can play it again. */
function getLineup(roster: Roster, match: Match): Competitor[] | null {
  const participants = getPresentParticipants(match);
  const competitors = getRematchSeating(roster, { ...match, participants });
  const isComplete = competitors.length === participants.length;
  return isComplete && competitors.length >= MIN_PARTICIPANT_COUNT ? competitors : null;
}

function getReplayKey(gameId: string, competitors: readonly Competitor[]): string {
  return [gameId, ...competitors.flatMap(listPlayerIds).sort()].join();
}

/**
 * Returns one replay for each game of `matches`, which must be ordered newest first. It omits
 * championship matches, line-ups that cannot start any more, and those that are already in play.
 */
export function listReplays(
  matches: readonly Match[],
  { roster, gamesById, activeMatches }: ReplayContext,
): Replay[] {
  const replaysByGameId = new Map<string, Replay>();
  for (const match of matches) {
    const game = gamesById.get(match.gameId);
    if (!game || game.archived || game.deleted || replaysByGameId.has(game.id)) continue;
    if (match.status !== 'finished' || match.championshipId !== null) continue;
    if (match.mode === 'teams' && !game.teamsAllowed) continue;
    const competitors = getLineup(roster, match);
    if (competitors) replaysByGameId.set(game.id, { game, competitors });
  }
  const activeKeys = activeMatches.map((match) =>
    getReplayKey(gamesById.get(match.gameId)?.id ?? '', getLineup(roster, match) ?? []),
  );
  return [...replaysByGameId.values()]
    .filter(({ game, competitors }) => !activeKeys.includes(getReplayKey(game.id, competitors)))
    .slice(0, MAX_REPLAY_COUNT);
}
