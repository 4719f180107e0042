import dayjs from 'dayjs';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { WrappingRow } from '../../components/layout';
import { ScrollContent } from '../../components/ScrollContent';
import { SearchField } from '../../components/SearchField';
import { SectionedList } from '../../components/SectionedList';
import { listHistoryMonths, type HistoryIdFilter } from '../../domain/history';
import { createSearchIndex, searchMatches } from '../../domain/historySearch';
import { getPeriodRange, type Period } from '../../domain/periods';
import { HistoryRow } from './HistoryRow';
import type { StackScreenProps } from '../../navigation/routes';
import { selectHistoryMatches } from '../../store/records/matchSelectors';
import {
  selectGamesById,
  selectIsHistoryLoaded,
  selectRoster,
} from '../../store/records/recordSelectors';
import { translate } from '../../translations/translate';
import { formatMonth } from '../../formatters/format';
import { describeMatchCount } from '../../formatters/usageText';
import { AppScreen } from '../../containers/AppScreen';
import { NoSearchResults } from '../../containers/NoSearchResults';
import { PeriodChip } from '../../containers/PeriodChip';
import { useFocusedSelector } from '../../containers/useFocusedSelector';
import { useNow } from '../../containers/useNow';
import { useSyncRefreshControl } from '../../containers/sync/useSyncRefreshControl';
import { HistoryFilters } from './HistoryFilters';

export function HistoryScreen({ navigation, route }: StackScreenProps<'History'>): ReactElement {
  const matches = useFocusedSelector(selectHistoryMatches);
  const isLoaded = useFocusedSelector(selectIsHistoryLoaded);
  const gamesById = useFocusedSelector(selectGamesById);
  const roster = useFocusedSelector(selectRoster);
  const refreshControl = useSyncRefreshControl();
  const now = useNow();
  const [filter, setFilter] = useState<HistoryIdFilter>(route.params ?? {});
  const [period, setPeriod] = useState<Period>('allTime');
  const [searchText, setSearchText] = useState('');
  // The field shows each key at once, and the list follows.
  const appliedSearchText = useDeferredValue(searchText);
  // A new key returns the list to its top.
  const [listKey, setListKey] = useState(0);

  // A preset depends on the day only, so the minute's tick does not filter again.
  const today = dayjs(now).startOf('day').valueOf();
  const searchIndex = useMemo(() => createSearchIndex(roster, gamesById), [roster, gamesById]);
  const sections = useMemo(() => {
    const foundMatches = searchMatches(matches, searchIndex, appliedSearchText);
    const range = getPeriodRange(period, today);
    return listHistoryMonths(foundMatches, roster, filter, range).map((month) => ({
      heading: {
        title: formatMonth(month.start),
        detail: describeMatchCount(month.matches.length),
      },
      items: month.matches,
    }));
  }, [matches, searchIndex, appliedSearchText, roster, filter, period, today]);
  const matchCount = sections.reduce((count, { items }) => count + items.length, 0);
  const isFiltered = period !== 'allTime' || Object.values(filter).some(Boolean);

  function clearFilters(): void {
    setFilter({});
    setPeriod('allTime');
    setListKey(listKey + 1);
  }

  function renderNoResults(): ReactElement {
    return appliedSearchText.trim() === '' ? (
      <EmptyState
        icon="filter-outline"
        title={translate('history.noResultsTitle')}
        message={translate('history.noResultsMessage')}
      />
    ) : (
      <NoSearchResults
        searchText={appliedSearchText}
        message={translate(isFiltered ? 'history.noResultsMessage' : 'history.searchHint')}
      />
    );
  }

  if (isLoaded && matches.length === 0) {
    return (
      <AppScreen title={translate('history.title')}>
        <ScrollContent refreshControl={refreshControl}>
          <EmptyState
            icon="history"
            title={translate('history.emptyTitle')}
            message={translate('history.emptyMessage')}
          >
            <Button
              variant="action"
              icon="plus"
              label={translate('matches.tab.newMatch')}
              onPress={() => navigation.navigate('NewMatch', { gameId: filter.gameId })}
            />
          </EmptyState>
        </ScrollContent>
      </AppScreen>
    );
  }

  return (
    <AppScreen
      title={translate('history.title')}
      subtitle={isLoaded ? describeMatchCount(matchCount) : translate('common.loading')}
      actions={
        isFiltered && (
          <Button
            variant="header"
            label={translate('history.clearFilters')}
            onPress={clearFilters}
          />
        )
      }
    >
      <SectionedList
        key={listKey}
        sections={sections}
        refreshControl={refreshControl}
        header={
          <>
            <SearchField
              label={translate('history.search')}
              value={searchText}
              onChange={setSearchText}
            />
            <WrappingRow>
              <HistoryFilters filter={filter} onChange={setFilter} />
              <PeriodChip value={period} now={now} onChange={setPeriod} />
            </WrappingRow>
          </>
        }
        footer={isLoaded ? undefined : <LoadingState message={translate('history.loading')} />}
        emptyState={isLoaded ? renderNoResults() : undefined}
        renderRow={(match) => (
          <HistoryRow
            match={match}
            game={gamesById.get(match.gameId)}
            roster={roster}
            onPress={() => navigation.push('MatchDetail', { matchId: match.id })}
          />
        )}
      />
    </AppScreen>
  );
}
