import { useState, type ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { CollectionScreen } from '../../containers/CollectionScreen';
import { GameGrid } from '../../containers/GameGrid';
import { FirstSyncGate } from '../../containers/sync/FirstSyncGate';
import { useSyncRefreshControl } from '../../containers/sync/useSyncRefreshControl';
import { useFocusedSelector } from '../../containers/useFocusedSelector';
import { isTemplate, type ListedGame } from '../../domain/games/templates';
import { findDuplicateNames } from '../../domain/names';
import type { Game } from '../../domain/records/game';
import { formatNameList, joinDetails } from '../../formatters/format';
import { getGameName } from '../../formatters/gameText';
import { describeRules } from '../../formatters/ruleText';
import { summarizeGame } from '../../formatters/scoringText';
import { describeMatchCount } from '../../formatters/usageText';
import { GameCard } from '../../list-items/GameCard';
import type { TabScreenProps } from '../../navigation/routes';
import { selectGameActivity } from '../../store/games/gameSelectors';
import { selectRoster, selectSelectableGames } from '../../store/records/recordSelectors';
import { translate } from '../../translations/translate';
import { GameSheet } from './GameSheet';
import { GameMergePicker, GameMergeSheet, type GamePair } from './GameMergeSheet';

/** A tie of more players says nothing about who leads. */
const MAX_LEADER_COUNT = 2;

type OpenSheet =
  | { kind: 'game'; gameId: string }
  | { kind: 'mergePicker'; game: Game }
  | { kind: 'merge'; pair: GamePair };

export function GamesScreen({ navigation }: TabScreenProps<'Games'>): ReactElement {
  const games = useFocusedSelector(selectSelectableGames);
  const activityByGameId = useFocusedSelector(selectGameActivity);
  const { playersById } = useFocusedSelector(selectRoster);
  const refreshControl = useSyncRefreshControl();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  const ownGames = games.filter((game): game is Game => !isTemplate(game));
  const duplicatePair = findDuplicateNames(ownGames, getGameName) ?? findDuplicateNames(ownGames);
  const openGame = sheet?.kind === 'game' && games.find(({ id }) => id === sheet.gameId);
  const closeSheet = (): void => setSheet(null);
  const openMergeSheet = (pair: GamePair): void => setSheet({ kind: 'merge', pair });

  function describeActivity(game: ListedGame): string | undefined {
    const activity = activityByGameId?.get(game.id);
    if (!activity) return undefined;
    const names = activity.leaderIds.flatMap((id) => playersById.get(id)?.name ?? []);
    const hasLeader = names.length > 0 && names.length <= MAX_LEADER_COUNT;
    return joinDetails(
      describeMatchCount(activity.matchCount),
      hasLeader &&
        translate('games.leaders', { count: names.length, names: formatNameList(names) }),
    );
  }

  function renderCard(game: ListedGame): ReactElement {
    const activityText = describeActivity(game);
    return (
      <GameCard
        game={game}
        subtitle={activityText ?? summarizeGame(game)}
        aria-label={[getGameName(game), activityText, describeRules(game)]
          .filter(Boolean)
          .join(', ')}
        onPress={() => setSheet({ kind: 'game', gameId: game.id })}
        onPlay={() => navigation.navigate('NewMatch', { gameId: game.id })}
      />
    );
  }

  return (
    <CollectionScreen
      title={translate('common.tabs.Games')}
      collection="games"
      addAction={{
        label: translate('games.new'),
        onPress: () => navigation.navigate('GameEditor'),
      }}
    >
      <FirstSyncGate>
        <GameGrid
          games={games}
          refreshControl={refreshControl}
          renderCard={renderCard}
          onCreate={(name, kind) => navigation.navigate('GameEditor', { newGame: { name, kind } })}
          notice={
            duplicatePair && (
              <Notice
                tone="warning"
                message={translate('games.merge.collision', {
                  name: getGameName(duplicatePair[0]),
                })}
                action={{
                  label: translate('games.merge.shortAction'),
                  onPress: () => openMergeSheet(duplicatePair),
                }}
              />
            )
          }
        />
      </FirstSyncGate>
      {openGame && (
        <GameSheet
          game={openGame}
          activityText={describeActivity(openGame)}
          onMerge={(game) => setSheet({ kind: 'mergePicker', game })}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'mergePicker' && (
        <GameMergePicker
          game={sheet.game}
          games={games}
          onSelect={openMergeSheet}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'merge' && <GameMergeSheet pair={sheet.pair} onClose={closeSheet} />}
    </CollectionScreen>
  );
}
