import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { GameCoverTile } from '../../components/covers/GameCover';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { RadioMark } from '../../components/RadioMark';
import { useShowToast } from '../../components/Toast';
import { createGameOption } from '../../containers/gameOption';
import { useConfirmSaved } from '../../containers/useConfirmSaved';
import type { ListedGame } from '../../domain/games/templates';
import { joinDetails } from '../../formatters/format';
import { getGameName } from '../../formatters/gameText';
import { summarizeGame } from '../../formatters/scoringText';
import { describeMatchCount } from '../../formatters/usageText';
import { PickerSheet } from '../../modals/PickerSheet';
import { Sheet } from '../../modals/Sheet';
import { useSingleCall } from '../../modals/useSingleCall';
import { selectGameActivity } from '../../store/games/gameSelectors';
import { mergeGames } from '../../store/games/gameThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updateRecord } from '../../store/roster/rosterThunks';
import { translate } from '../../translations/translate';

export type GamePair = readonly [ListedGame, ListedGame];

interface GameMergePickerProps {
  game: ListedGame;
  games: readonly ListedGame[];
  onSelect: (pair: GamePair) => void;
  onClose: () => void;
}

/** Picks the game or template to merge `game` with. */
export function GameMergePicker({
  game,
  games,
  onSelect,
  onClose,
}: GameMergePickerProps): ReactElement {
  const candidates = games.filter(({ id }) => id !== game.id);
  return (
    <PickerSheet
      title={translate('games.merge.pickTitle', { name: getGameName(game) })}
      options={candidates.map(createGameOption)}
      onSelect={(selectedId) => {
        const candidate = candidates.find(({ id }) => id === selectedId);
        if (candidate) onSelect([candidate, game]);
      }}
      onClose={onClose}
    />
  );
}

/** Asks which of two games to keep, starting with the first. */
export function GameMergeSheet({
  pair,
  onClose,
}: {
  pair: GamePair;
  onClose: () => void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const confirmSaved = useConfirmSaved();
  const activityByGameId = useAppSelector(selectGameActivity);
  const [canonical, setCanonical] = useState(pair[0]);
  const duplicate = canonical === pair[0] ? pair[1] : pair[0];
  const name = getGameName(canonical);

  const mergePair = useSingleCall(() => {
    onClose();
    dispatch(mergeGames(duplicate.id, canonical.id));
    confirmSaved(() =>
      showToast({
        message: translate('games.merge.done', { name }),
        action: {
          label: translate('common.undo'),
          onPress: () => dispatch(updateRecord('games', duplicate.id, { mergedIntoId: null })),
        },
      }),
    );
  });

  return (
    <Sheet
      title={translate('games.merge.title')}
      onClose={onClose}
      footer={
        <Button
          icon="call-merge"
          label={translate('games.merge.confirm', { name })}
          onPress={mergePair}
        />
      }
    >
      <AppText color="textSecondary">{translate('games.merge.hint')}</AppText>
      <ListCard>
        {pair.map((game) => (
          <ListRow
            key={game.id}
            role="radio"
            aria-checked={game === canonical}
            title={getGameName(game)}
            subtitle={joinDetails(
              activityByGameId &&
                describeMatchCount(activityByGameId.get(game.id)?.matchCount ?? 0),
              summarizeGame(game),
            )}
            leading={<GameCoverTile game={game} />}
            trailing={<RadioMark isChecked={game === canonical} />}
            onPress={() => setCanonical(game)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
