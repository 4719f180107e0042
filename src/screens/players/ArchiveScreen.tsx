import { useState, type ReactElement } from 'react';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { GameCoverTile } from '../../components/covers/GameCover';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { ScrollContent } from '../../components/ScrollContent';
import { SearchField } from '../../components/SearchField';
import { SectionedList } from '../../components/SectionedList';
import { SwipeableRow } from '../../components/SwipeableRow';
import { matchesSearch } from '../../domain/names';
import { getProfile } from '../../domain/roster/profiles';
import type { ArchivableRecord } from '../../domain/roster/usage';
import { CompetitorRow } from './CompetitorRow';
import { MenuSheet, type MenuItem } from '../../modals/MenuSheet';
import type { StackScreenProps } from '../../navigation/routes';
import { selectRoster } from '../../store/records/recordSelectors';
import { selectListedRecords, selectUsage } from '../../store/roster/rosterSelectors';
import { translate } from '../../translations/translate';
import { getGameName } from '../../formatters/gameText';
import { describeUsage } from '../../formatters/usageText';
import { AppScreen } from '../../containers/AppScreen';
import { NoSearchResults } from '../../containers/NoSearchResults';
import { useFocusedSelector } from '../../containers/useFocusedSelector';
import { useNow } from '../../containers/useNow';
import { useReportActions } from '../../containers/useReportActions';
import { useStatusActions } from '../../containers/useStatusActions';

export function ArchiveScreen({ navigation, route }: StackScreenProps<'Archive'>): ReactElement {
  const { collection } = route.params;
  const roster = useFocusedSelector(selectRoster);
  const usageById = useFocusedSelector(selectUsage);
  const listedRecords: ArchivableRecord[] = useFocusedSelector(selectListedRecords)[collection];
  const getStatusActions = useStatusActions(collection);
  const { getStatsAction, getHistoryAction } = useReportActions(collection);
  const now = useNow();
  const [searchText, setSearchText] = useState('');
  const [menuRecord, setMenuRecord] = useState<ArchivableRecord | null>(null);
  const records = listedRecords
    .filter((record) => record.archived)
    .map((record) => ('winRule' in record ? { ...record, name: getGameName(record) } : record));

  function getMenuItems(record: ArchivableRecord): MenuItem[] {
    const hasStats = collection !== 'games' && !!usageById?.get(record.id)?.playedCount;
    const pageAction: MenuItem = {
      icon: 'card-account-details-outline',
      label: translate('players.page.open'),
      onPress: () => navigation.push('Competitor', { competitorId: record.id }),
    };
    return [
      ...(collection === 'games' ? [] : [pageAction]),
      ...(hasStats ? [getStatsAction(record.id)] : []),
      getHistoryAction(record.id),
      ...getStatusActions(record),
    ];
  }

  function renderRow(record: ArchivableRecord): ReactElement {
    const usageText = describeUsage(usageById, record.id, now);
    const rowProps = {
      trailing: <Icon name="dots-vertical" />,
      onPress: () => setMenuRecord(record),
    };
    return (
      <SwipeableRow itemId={record.id} actions={getStatusActions(record)}>
        {'winRule' in record ? (
          <ListRow
            title={record.name}
            subtitle={usageText}
            leading={<GameCoverTile game={record} />}
            {...rowProps}
          />
        ) : (
          <CompetitorRow
            profile={getProfile(roster, record.id)}
            usageText={usageText}
            {...rowProps}
          />
        )}
      </SwipeableRow>
    );
  }

  return (
    <AppScreen
      title={translate(`players.archive.title.${collection}`)}
      subtitle={translate('players.archive.subtitle')}
    >
      {records.length > 0 && (
        <SectionedList
          sections={[{ items: records.filter(({ name }) => matchesSearch(name, searchText)) }]}
          header={<SearchField value={searchText} onChange={setSearchText} />}
          emptyState={<NoSearchResults searchText={searchText} />}
          renderRow={renderRow}
        />
      )}
      {records.length === 0 && (
        <ScrollContent>
          {usageById ? (
            <EmptyState
              icon="archive-outline"
              title={translate('players.archive.emptyTitle')}
              message={translate(`players.archive.emptyMessage.${collection}`)}
            />
          ) : (
            <LoadingState />
          )}
        </ScrollContent>
      )}
      {menuRecord && (
        <MenuSheet
          title={menuRecord.name}
          items={getMenuItems(menuRecord)}
          onClose={() => setMenuRecord(null)}
        />
      )}
    </AppScreen>
  );
}
