import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ScrollViewProps } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { KindFilter } from '../components/KindFilter';
import { SearchField } from '../components/SearchField';
import { VirtualList } from '../components/VirtualList';
import { isTemplate, type ListedGame } from '../domain/games/templates';
import { cleanName, matchesSearch } from '../domain/names';
import type { GameKind } from '../domain/records/game';
import { getGameName } from '../formatters/gameText';
import { translate } from '../translations/translate';
import { NoSearchResults } from './NoSearchResults';

const MIN_COLUMN_WIDTH = 156;
const MAX_COLUMN_COUNT = 4;

const styles = StyleSheet.create({
  content: { paddingHorizontal: 16, paddingVertical: 12 },
  header: { gap: 10 },
  heading: { paddingTop: 12, paddingBottom: 8 },
  row: { flexDirection: 'row', gap: 8, paddingBottom: 8 },
  emptyCell: { flex: 1 },
  emptyState: { paddingTop: 32 },
});

type GridEntry =
  { kind: 'title'; key: string; title: string } | { kind: 'row'; key: string; games: ListedGame[] };

function createSection(title: string, games: ListedGame[], columnCount: number): GridEntry[] {
  if (games.length === 0) return [];
  const entries: GridEntry[] = [{ kind: 'title', key: title, title }];
  for (let start = 0; start < games.length; start += columnCount) {
    const rowGames = games.slice(start, start + columnCount);
    entries.push({ kind: 'row', key: rowGames[0]?.id ?? '', games: rowGames });
  }
  return entries;
}

interface GameGridProps extends Pick<ScrollViewProps, 'refreshControl'> {
  games: readonly ListedGame[];
  renderCard: (game: ListedGame) => ReactElement;
  /** Receives the search text and the selected kind when a search has no result. */
  onCreate: (name: string, kind: GameKind | undefined) => void;
  notice?: ReactNode;
}

/** A virtualized grid of the account's games and the unused templates, with a search and filters. */
export function GameGrid({
  games,
  renderCard,
  onCreate,
  notice,
  refreshControl,
}: GameGridProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const [kind, setKind] = useState<GameKind | null>(null);
  const { width, fontScale } = useWindowDimensions();
  const fittingCount = Math.floor(width / (MIN_COLUMN_WIDTH * Math.min(fontScale, 1.5)));
  const columnCount = Math.max(1, Math.min(fittingCount, MAX_COLUMN_COUNT));

  const matchingGames = games.filter((game) =>
    [getGameName(game), game.name].some((name) => matchesSearch(name, searchText)),
  );
  const visibleGames = matchingGames.filter((game) => kind === null || game.kind === kind);
  const ownGames = visibleGames.filter((game) => !isTemplate(game));
  const entries = [
    ...createSection(translate('games.sections.own'), ownGames, columnCount),
    ...createSection(
      translate('games.sections.presets'),
      visibleGames.filter(isTemplate),
      columnCount,
    ),
  ];

  function renderEntry(entry: GridEntry): ReactElement {
    if (entry.kind === 'title') {
      return (
        <AppText role="heading" variant="heading" style={styles.heading}>
          {entry.title}
        </AppText>
      );
    }
    return (
      <View style={styles.row}>
        {Array.from({ length: columnCount }, (_, columnIndex) => {
          const game = entry.games[columnIndex];
          // Keyed by column, so that a recycled row reuses its cards' views.
          return (
            <Fragment key={columnIndex}>
              {game ? renderCard(game) : <View style={styles.emptyCell} />}
            </Fragment>
          );
        })}
      </View>
    );
  }

  function renderEmptyState(): ReactElement {
    const name = cleanName(searchText);
    if (matchingGames.length > 0 || name === '') {
      return (
        <EmptyState icon="filter-off-outline" title={translate('games.noneOfKind')}>
          <Button
            variant="secondary"
            label={translate('games.showAll')}
            onPress={() => setKind(null)}
          />
        </EmptyState>
      );
    }
    return (
      <NoSearchResults searchText={searchText} message={translate('games.searchHint')}>
        <Button
          variant="secondary"
          icon="plus"
          label={translate('games.create', { name })}
          onPress={() => onCreate(name, kind ?? undefined)}
        />
      </NoSearchResults>
    );
  }

  return (
    <VirtualList
      data={entries}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.kind}
      renderItem={({ item }) => renderEntry(item)}
      contentContainerStyle={styles.content}
      refreshControl={refreshControl}
      ListHeaderComponent={
        <View style={styles.header}>
          {notice}
          <SearchField
            label={translate('games.search')}
            value={searchText}
            onChange={setSearchText}
          />
          <KindFilter value={kind} onChange={setKind} />
        </View>
      }
      ListEmptyComponent={
        entries.length === 0 ? <View style={styles.emptyState}>{renderEmptyState()}</View> : null
      }
    />
  );
}
