import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GameCoverTile } from '../components/covers/GameCover';
import { Icon } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import type { PlayableGame } from '../domain/games/templates';
import type { GameKind, GameRules } from '../domain/records/game';
import { getGameName } from '../formatters/gameText';
import { describeRules } from '../formatters/ruleText';
import { summarizeGame } from '../formatters/scoringText';
import { GameCard } from '../list-items/GameCard';
import { Sheet } from '../modals/Sheet';
import { useAppNavigation } from '../navigation/routes';
import { useAppSelector, useAppStore } from '../store/hooks';
import { selectGamesById, selectSelectableGames } from '../store/records/recordSelectors';
import { translate } from '../translations/translate';
import { GameGrid } from './GameGrid';
import { useServices } from './ServicesContext';

const PICKER_HEIGHT_RATIO = 0.78;

interface GamePickerProps {
  selectedId: string;
  onSelect: (game: PlayableGame) => void;
  onCreate: (name: string, kind: GameKind | undefined) => void;
  onClose: () => void;
}

function GamePicker({ selectedId, onSelect, onCreate, onClose }: GamePickerProps): ReactElement {
  const games = useAppSelector(selectSelectableGames);
  // A virtualized list takes no height of its own.
  const height = useWindowDimensions().height * PICKER_HEIGHT_RATIO;
  return (
    <Sheet title={translate('matches.new.pickGame')} isScrollable={false} onClose={onClose}>
      <View style={{ height, flexShrink: 1 }}>
        <GameGrid
          games={games}
          onCreate={onCreate}
          renderCard={(game) => (
            <GameCard
              game={game}
              subtitle={summarizeGame(game)}
              role="radio"
              aria-label={getGameName(game)}
              aria-checked={game.id === selectedId}
              onPress={() => onSelect(game)}
            />
          )}
        />
      </View>
    </Sheet>
  );
}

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
  const [newGameId, setNewGameId] = useState('');
  const isNewGameSaved = useAppSelector((state) => selectGamesById(state).has(newGameId));
  const store = useAppStore();
  const selectNewGame = useEffectEvent(() => {
    const newGame = selectGamesById(store.getState()).get(newGameId);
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
