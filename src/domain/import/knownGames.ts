import type { PlayableGame } from '../games/templates';
import { getDuplicateKey } from '../names';
import type { KnownGame } from './types';

/** By `getDuplicateKey`. A stored name wins over a displayed one, and an earlier game over a later one. */
export function indexGamesByName(games: readonly KnownGame[]): Map<string, PlayableGame> {
  const reversedGames = [...games].reverse();
  return new Map([
    ...reversedGames.map((game) => [getDuplicateKey(game.displayName ?? game.name), game] as const),
    ...reversedGames.map((game) => [getDuplicateKey(game.name), game] as const),
  ]);
}

/** Finds the game that an earlier import created under `id`, or else one of the same name. */
export function createGameFinder(
  games: readonly KnownGame[],
): (game: { id: string; name: string }) => PlayableGame | undefined {
  const gamesById = new Map(games.map((game) => [game.id, game]));
  const gamesByName = indexGamesByName(games);
  return ({ id, name }) => gamesById.get(id) ?? gamesByName.get(getDuplicateKey(name));
}
