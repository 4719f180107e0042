import { useState, type ReactElement } from 'react';
import { getGameIcon } from '../components/gameIcons';
import { Icon } from '../components/Icon';
import { IconTile } from '../components/IconTile';
import { ListRow } from '../components/ListRow';
import type { PlayableGame } from '../domain/games/templates';
import type { GameRules } from '../domain/records/game';
import { PickerSheet } from '../modals/PickerSheet';
import { useAppSelector } from '../store/hooks';
import { selectSelectableGames } from '../store/records/recordSelectors';
import { describeRules } from '../formatters/ruleText';
import { translate } from '../translations/translate';
import { createGameOption } from './gameOption';

interface GameFieldProps {
  game: PlayableGame;
  /** The rules to describe, where they differ from the game's. */
  rules?: GameRules;
  onChange: (game: PlayableGame) => void;
}

function GamePicker({
  game,
  onChange,
  onClose,
}: GameFieldProps & { onClose: () => void }): ReactElement {
  const games = useAppSelector(selectSelectableGames);
  return (
    <PickerSheet
      title={translate('matches.new.pickGame')}
      options={games.map(createGameOption)}
      selectedValue={game.id}
      onSelect={(gameId) => onChange(games.find(({ id }) => id === gameId) ?? game)}
      onClose={onClose}
    />
  );
}

/** A card row that shows the chosen game and opens the picker. */
export function GameField({ game, rules = game, onChange }: GameFieldProps): ReactElement {
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <ListRow
        title={game.name}
        subtitle={describeRules(rules)}
        accessibilityLabel={translate('matches.new.changeGame', { name: game.name })}
        leading={<IconTile name={getGameIcon(game)} />}
        trailing={<Icon name="chevron-down" />}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <GamePicker game={game} onChange={onChange} onClose={() => setIsPicking(false)} />
      )}
    </>
  );
}
