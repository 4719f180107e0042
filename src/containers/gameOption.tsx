import { getGameIcon } from '../components/gameIcons';
import { IconTile } from '../components/IconTile';
import type { PlayableGame } from '../domain/games/templates';
import type { PickerOption } from '../modals/PickerSheet';
import { describeRules } from '../formatters/ruleText';

export function createGameOption(game: PlayableGame): PickerOption<string> {
  return {
    value: game.id,
    label: game.name,
    description: describeRules(game),
    leading: <IconTile name={getGameIcon(game)} />,
  };
}
