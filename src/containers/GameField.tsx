import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { GameCoverTile } from '../components/covers/GameCover';
import { Icon } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import type { PlayableGame } from '../domain/games/templates';
import type { GameKind, GameRules } from '../domain/records/game';
import { getGameName } from '../formatters/gameText';
import { describeRules } from '../formatters/ruleText';
import { useAppNavigation } from '../navigation/routes';
import { useAppSelector } from '../store/hooks';
import { selectGamesById } from '../store/records/recordSelectors';
import { translate } from '../translations/translate';
import { GamePicker } from './GamePicker';
import { useServices } from './ServicesContext';

interface GameFieldProps {
  game: PlayableGame;
  /** The rules to describe, where they differ from the game's. */
  rules?: GameRules;
  onChange: (game: PlayableGame) => void;
}

/** A card row that shows the chosen game and opens the picker. */
export function GameField({ game, rules = game, onChange }: GameFieldProps): ReactElement {
  const navigation = useAppNavigation();
  const { createId } = useServices();
  const [isPicking, setIsPicking] = useState(false);
  const name = getGameName(game);

  // A game that is created from the picker is selected once the editor has saved it.
  const [newGameId, setNewGameId] = useState<string>();
  const newGame = useAppSelector((state) =>
    newGameId === undefined ? undefined : selectGamesById(state).get(newGameId),
  );
  const isNewGameSaved = newGame !== undefined;
  const selectNewGame = useEffectEvent(() => {
    if (newGame) onChange(newGame);
  });
  useEffect(() => {
    if (isNewGameSaved) selectNewGame();
  }, [isNewGameSaved]);

  function selectGame(selectedGame: PlayableGame): void {
    setIsPicking(false);
    onChange(selectedGame);
  }

  function openEditor(searchedName: string, kind: GameKind | undefined): void {
    const id = createId();
    setIsPicking(false);
    setNewGameId(id);
    navigation.navigate('GameEditor', { newGame: { id, name: searchedName, kind } });
  }

  return (
    <>
      <ListRow
        title={name}
        subtitle={describeRules(rules)}
        accessibilityLabel={translate('matches.new.changeGame', { name })}
        leading={<GameCoverTile game={game} />}
        trailing={<Icon name="chevron-down" />}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <GamePicker
          selectedId={game.id}
          onSelect={selectGame}
          onCreate={openEditor}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
