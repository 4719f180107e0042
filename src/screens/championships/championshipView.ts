import { computeProgress, type ChampionshipView } from '../../domain/championship/progress';
import type { PlayableGame } from '../../domain/games/templates';
import type { Championship } from '../../domain/records/championship';
import type { Match } from '../../domain/records/match';
import type { Roster } from '../../domain/roster/roster';
import { getGameTitle } from '../../formatters/gameTitle';

export function createChampionshipView(
  championship: Championship,
  matches: readonly Match[],
  roster: Roster,
  gamesById: ReadonlyMap<string, PlayableGame>,
): ChampionshipView {
  const game = gamesById.get(championship.gameId);
  const progress = computeProgress(championship, matches, roster);
  return { championship, progress, roster, game, gameName: getGameTitle(game) };
}
