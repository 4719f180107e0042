import { type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { PlayableGame } from '../domain/games/templates';
import type { GameKind } from '../domain/records/game';
import { getGameName } from '../formatters/gameText';
import { summarizeGame } from '../formatters/scoringText';
import { GameCard } from '../list-items/GameCard';
import { Sheet } from '../modals/Sheet';
import { useAppSelector } from '../store/hooks';
import { selectSelectableGames } from '../store/records/recordSelectors';
import { translate } from '../translations/translate';
import { GameGrid } from './GameGrid';

const PICKER_HEIGHT_RATIO = 0.78;

interface GamePickerProps {
  selectedId: string;
  onSelect: (game: PlayableGame) => void;
  onCreate: (name: string, kind: GameKind | undefined) => void;
  onClose: () => void;
}

export function GamePicker({
  selectedId,
  onSelect,
  onCreate,
  onClose,
}: GamePickerProps): ReactElement {
  const games = useAppSelector(selectSelectableGames);
  // A virtualized list has no intrinsic height.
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
