import { useState, type ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { SearchField } from '../../components/SearchField';
import { SectionedList } from '../../components/SectionedList';
import { SwipeableRow } from '../../components/SwipeableRow';
import { findDuplicateNames, matchesSearch } from '../../domain/names';
import type { Player } from '../../domain/records/player';
import type { Team } from '../../domain/records/team';
import { getProfile } from '../../domain/roster/profiles';
import { CompetitorRow } from './CompetitorRow';
import { useAppNavigation } from '../../navigation/routes';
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
import { MergeSheet, type MergePair } from './MergeSheet';

interface CompetitorListProps {
  collection: 'players' | 'teams';
  records: readonly (Player | Team)[];
}

export function CompetitorList({ collection, records }: CompetitorListProps): ReactElement {
  const navigation = useAppNavigation();
  const roster = useFocusedSelector(selectRoster);
  const usageById = useFocusedSelector(selectUsage);
  const getStatusActions = useStatusActions(collection);
  const { getStatsAction } = useReportActions(collection);
  const refreshControl = useSyncRefreshControl();
  const now = useNow();
  const [searchText, setSearchText] = useState('');
  const [mergePair, setMergePair] = useState<MergePair | null>(null);

  // A team is also found by the name of a member.
  const foundRecords =
    searchText === ''
      ? records
      : records.filter((record) =>
          [record, ...getProfile(roster, record.id).members].some(({ name }) =>
            matchesSearch(name, searchText),
          ),
        );
  const collision = findDuplicateNames(records);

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
                  onPress: () => setMergePair(collision),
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
              trailing={<Icon name="chevron-right" />}
              onPress={() => navigation.navigate('Competitor', { competitorId: record.id })}
            />
          </SwipeableRow>
        )}
      />
      {mergePair && (
        <MergeSheet collection={collection} pair={mergePair} onClose={() => setMergePair(null)} />
      )}
    </>
  );
}
