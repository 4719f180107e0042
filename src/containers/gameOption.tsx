import { GameCoverTile } from '../components/covers/GameCover';
import type { PlayableGame } from '../domain/games/templates';
import { getGameName } from '../formatters/gameText';
import { describeRules } from '../formatters/ruleText';
import type { PickerOption } from '../modals/PickerSheet';

export function createGameOption(game: PlayableGame): PickerOption<string> {
  return {
    value: game.id,
    label: getGameName(game),
    description: describeRules(game),
    leading: <GameCoverTile game={game} />,
  };
}
