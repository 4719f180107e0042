import type { PlayableGame } from '../games/templates';
import { MIN_PARTICIPANT_COUNT } from '../limits';
import type { Competitor } from '../match/create';
import type { Match, Participant } from '../records/match';
import { resolveId, type Roster } from './roster';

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

function isAvailable(record: { archived?: boolean; deleted?: boolean } | undefined): boolean {
  return record !== undefined && !record.archived && !record.deleted;
}

function getCurrentCompetitor(roster: Roster, participant: Participant): Competitor {
  const { playerId, teamId, label } = participant;
  if (playerId !== null) return { id: resolveId(roster, playerId) };
  const team = teamId === null ? undefined : roster.teamsById.get(teamId);
  const memberIds = (team ?? participant).memberIds.map((id) => resolveId(roster, id));
  return { id: team?.id, memberIds, label };
}

function listPlayerIds(competitors: readonly Competitor[]): string[] {
  return competitors.flatMap(({ id, memberIds }) => memberIds ?? id ?? []);
}

function canStart({ game, competitors }: Replay, roster: Roster): boolean {
  const playerIds = listPlayerIds(competitors);
  return (
    competitors.length >= MIN_PARTICIPANT_COUNT &&
    (game.teamsAllowed || competitors.every(({ memberIds }) => !memberIds?.length)) &&
    competitors.every(
      ({ id, memberIds }) => !id || !memberIds || isAvailable(roster.teamsById.get(id)),
    ) &&
    playerIds.every((id) => isAvailable(roster.playersById.get(id))) &&
    // A merge or an edited team can put one player on two sides.
    new Set(playerIds).size === playerIds.length
  );
}

function listCompetitors(roster: Roster, match: Match): Competitor[] {
  return match.participants
    .filter(({ leftAt }) => leftAt === undefined)
    .map((participant) => getCurrentCompetitor(roster, participant));
}

function getReplayKey(gameId: string, competitors: readonly Competitor[]): string {
  return [gameId, ...listPlayerIds(competitors).sort()].join();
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
    if (!game || !isAvailable(game) || replaysByGameId.has(game.id)) continue;
    if (match.status !== 'finished' || match.championshipId !== null) continue;
    const replay = { game, competitors: listCompetitors(roster, match) };
    if (canStart(replay, roster)) replaysByGameId.set(game.id, replay);
  }
  const activeKeys = activeMatches.map((match) =>
    getReplayKey(gamesById.get(match.gameId)?.id ?? '', listCompetitors(roster, match)),
  );
  return [...replaysByGameId.values()]
    .filter(({ game, competitors }) => !activeKeys.includes(getReplayKey(game.id, competitors)))
    .slice(0, MAX_REPLAY_COUNT);
}
