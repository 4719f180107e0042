import type { PlayableGame } from '../domain/games/templates';
import { translate } from '../translations/translate';

/** `game` is a value of `selectGamesById`, or `undefined` for an id that has no record. */
export function getGameTitle(game: PlayableGame | undefined): string {
  return game?.name ?? translate('matches.unknownGame');
}
