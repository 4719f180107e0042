import { useState, type ReactElement } from 'react';
import { SearchField } from '../../components/SearchField';
import { SectionedList } from '../../components/SectionedList';
import { SwipeableRow } from '../../components/SwipeableRow';
import { GAME_TEMPLATES, isGeneralTemplate, type GameTemplate } from '../../domain/games/templates';
import { matchesSearch } from '../../domain/names';
import type { Game } from '../../domain/records/game';
import { GameRow } from './GameRow';
import { MenuSheet, type MenuItem } from '../../modals/MenuSheet';
import type { TabScreenProps } from '../../navigation/routes';
import { selectListedRecords } from '../../store/roster/rosterSelectors';
import { translate } from '../../translations/translate';
import { CollectionScreen } from '../../containers/CollectionScreen';
import { NoSearchResults } from '../../containers/NoSearchResults';
import { useFocusedSelector } from '../../containers/useFocusedSelector';
import { useReportActions } from '../../containers/useReportActions';
import { useStatusActions } from '../../containers/useStatusActions';
import { FirstSyncGate } from '../../containers/sync/FirstSyncGate';
import { useSyncRefreshControl } from '../../containers/sync/useSyncRefreshControl';

type ListedGame = Game | GameTemplate;

function isTemplate(game: ListedGame): game is GameTemplate {
  return 'key' in game;
}

export function GamesScreen({ navigation }: TabScreenProps<'Games'>): ReactElement {
  const { games } = useFocusedSelector(selectListedRecords);
  const getStatusActions = useStatusActions('games');
  const { getHistoryAction } = useReportActions('games');
  const refreshControl = useSyncRefreshControl();
  const [searchText, setSearchText] = useState('');
  const [menuGame, setMenuGame] = useState<ListedGame | null>(null);

  const templates = GAME_TEMPLATES.filter(({ id }) => !games.some((game) => game.id === id));
  const groups: [name: 'own' | 'templates' | 'presets', games: ListedGame[]][] = [
    ['own', games.filter((game) => !game.archived)],
    ['templates', templates.filter(isGeneralTemplate)],
    ['presets', templates.filter((template) => !isGeneralTemplate(template))],
  ];
  const sections = groups.map(([name, groupGames]) => ({
    heading: { title: translate(`games.sections.${name}`) },
    items: groupGames.filter((game) => matchesSearch(game.name, searchText)),
  }));

  const startMatch = ({ id }: ListedGame): void => navigation.navigate('NewMatch', { gameId: id });

  const getDuplicateAction = ({ id }: ListedGame): MenuItem => ({
    icon: 'content-copy',
    label: translate('games.duplicate'),
    onPress: () => navigation.navigate('GameEditor', { duplicateOfId: id }),
  });

  function getMenuItems(game: ListedGame): MenuItem[] {
    return [
      { icon: 'play-outline', label: translate('games.play'), onPress: () => startMatch(game) },
      {
        icon: 'pencil-outline',
        label: translate('games.edit'),
        onPress: () => navigation.navigate('GameEditor', { gameId: game.id }),
      },
      getDuplicateAction(game),
      ...(isTemplate(game) ? [] : [getHistoryAction(game.id), ...getStatusActions(game)]),
    ];
  }

  function renderRow(game: ListedGame): ReactElement {
    const row = (
      <GameRow game={game} onPress={() => setMenuGame(game)} onPlay={() => startMatch(game)} />
    );
    if (isTemplate(game)) return row;
    return (
      <SwipeableRow
        itemId={game.id}
        actions={[getDuplicateAction(game), ...getStatusActions(game)]}
      >
        {row}
      </SwipeableRow>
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
        <SectionedList
          sections={sections}
          refreshControl={refreshControl}
          header={
            <SearchField
              label={translate('games.search')}
              value={searchText}
              onChange={setSearchText}
            />
          }
          emptyState={
            <NoSearchResults searchText={searchText} message={translate('games.searchHint')} />
          }
          renderRow={renderRow}
        />
      </FirstSyncGate>
      {menuGame && (
        <MenuSheet
          title={menuGame.name}
          items={getMenuItems(menuGame)}
          onClose={() => setMenuGame(null)}
        />
      )}
    </CollectionScreen>
  );
}
