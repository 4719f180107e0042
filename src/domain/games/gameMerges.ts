import { findCanonicalId } from '../mergeChain';
import type { Game } from '../records/game';

/** The id of each merged game, mapped to the id of the game that it counts for. */
export type GameAliases = Readonly<Record<string, string>>;

export function getGameAliases(games: readonly Game[]): GameAliases {
  const gamesById = new Map(games.map((game) => [game.id, game]));
  function getNextId(id: string): string | undefined {
    const nextGame = gamesById.get(gamesById.get(id)?.mergedIntoId ?? '');
    // A merge into a game that was deleted no longer holds, or it would hide a template for good.
    return nextGame?.deleted ? undefined : nextGame?.id;
  }
  return Object.fromEntries(
    games
      .map(({ id }) => [id, findCanonicalId(id, getNextId)] as const)
      .filter(([id, canonicalId]) => id !== canonicalId),
  );
}

/** Gives each record of a merged game the canonical `gameId`. Other records keep their identity. */
export function resolveGameIds<T extends { gameId: string }>(
  records: T[],
  aliases: GameAliases,
): T[] {
  if (Object.keys(aliases).length === 0) return records;
  return records.map((record) => {
    const gameId = aliases[record.gameId];
    return gameId === undefined ? record : { ...record, gameId };
  });
}
