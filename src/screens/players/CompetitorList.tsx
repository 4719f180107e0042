import { useState, type ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { SearchField } from '../../components/SearchField';
import { SectionedList } from '../../components/SectionedList';
import { SwipeableRow } from '../../components/SwipeableRow';
import { matchesSearch } from '../../domain/names';
import type { Player } from '../../domain/records/player';
import type { Team } from '../../domain/records/team';
import { findNameCollision } from '../../domain/roster/duplicates';
import { getProfile } from '../../domain/roster/profiles';
import { CompetitorRow } from './CompetitorRow';
import { MenuSheet, type MenuItem } from '../../modals/MenuSheet';
import { selectRoster } from '../../store/records/recordSelectors';
import { selectUsage } from '../../store/roster/rosterSelectors';
import { translate } from '../../translations/translate';
import { describeUsage } from '../../formatters/usageText';
import { NoSearchResults } from '../../containers/NoSearchResults';
import { useFocusedSelector } from '../../containers/useFocusedSelector';
import { useNow } from '../../containers/useNow';
import { useReportActions } from '../../containers/useReportActions';
import { useStatusActions } from '../../containers/useStatusActions';
import { useSyncRefreshControl } from '../../containers/sync/useSyncRefreshControl';
import { CompetitorForm } from './CompetitorForm';
import { MergePicker } from './MergePicker';
import { MergeSheet, type MergePair } from './MergeSheet';

type OpenSheet =
  | { name: 'menu' | 'form' | 'mergePicker'; record: Player | Team }
  | { name: 'merge'; pair: MergePair };

interface CompetitorListProps {
  collection: 'players' | 'teams';
  records: readonly (Player | Team)[];
}

export function CompetitorList({ collection, records }: CompetitorListProps): ReactElement {
  const roster = useFocusedSelector(selectRoster);
  const usageById = useFocusedSelector(selectUsage);
  const getStatusActions = useStatusActions(collection);
  const { getStatsAction, getHistoryAction } = useReportActions(collection);
  const refreshControl = useSyncRefreshControl();
  const now = useNow();
  const [searchText, setSearchText] = useState('');
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);

  // A team is also found by the name of a member.
  const foundRecords = records.filter((record) =>
    [record, ...getProfile(roster, record.id).members].some(({ name }) =>
      matchesSearch(name, searchText),
    ),
  );
  const collision = findNameCollision(records);

  function getMenuItems(record: Player | Team): MenuItem[] {
    const editAction: MenuItem = {
      icon: 'pencil-outline',
      label: translate('players.edit'),
      onPress: () => setSheet({ name: 'form', record }),
    };
    const mergeAction: MenuItem = {
      icon: 'call-merge',
      label: translate('players.merge.action'),
      description: translate(`players.${collection}.mergeDescription`),
      onPress: () => setSheet({ name: 'mergePicker', record }),
    };
    return [
      getStatsAction(record.id),
      getHistoryAction(record.id),
      editAction,
      ...(records.length > 1 ? [mergeAction] : []),
      ...getStatusActions(record),
    ];
  }

  return (
    <>
      <SectionedList
        sections={[{ items: foundRecords }]}
        refreshControl={refreshControl}
        header={
          <>
            <SearchField
              label={translate(`players.${collection}.search`)}
              value={searchText}
              onChange={setSearchText}
            />
            {collision && (
              <Notice
                tone="warning"
                message={translate(`players.${collection}.collision`, { name: collision[0].name })}
                action={{
                  label: translate('players.merge.action'),
                  onPress: () => setSheet({ name: 'merge', pair: collision }),
                }}
              />
            )}
          </>
        }
        emptyState={
          <NoSearchResults searchText={searchText} message={translate('players.searchHint')} />
        }
        renderRow={(record) => (
          <SwipeableRow
            itemId={record.id}
            actions={[getStatsAction(record.id), ...getStatusActions(record)]}
          >
            <CompetitorRow
              profile={getProfile(roster, record.id)}
              usageText={describeUsage(usageById, record.id, now)}
              trailing={<Icon name="dots-vertical" />}
              onPress={() => setSheet({ name: 'menu', record })}
            />
          </SwipeableRow>
        )}
      />
      {sheet?.name === 'menu' && (
        <MenuSheet
          title={sheet.record.name}
          items={getMenuItems(sheet.record)}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'form' && (
        <CompetitorForm collection={collection} recordId={sheet.record.id} onClose={closeSheet} />
      )}
      {sheet?.name === 'mergePicker' && (
        <MergePicker
          record={sheet.record}
          records={records}
          onSelect={(pair) => setSheet({ name: 'merge', pair })}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'merge' && (
        <MergeSheet collection={collection} pair={sheet.pair} onClose={closeSheet} />
      )}
    </>
  );
}
