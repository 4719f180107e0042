import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/ScrollContent';
import { SegmentedControl, type SegmentOption } from '../../components/SegmentedControl';
import { selectListedRecords } from '../../store/roster/rosterSelectors';
import { translate } from '../../translations/translate';
import { CollectionScreen } from '../../containers/CollectionScreen';
import { useFocusedSelector } from '../../containers/useFocusedSelector';
import { FirstSyncGate } from '../../containers/sync/FirstSyncGate';
import { useSyncRefreshControl } from '../../containers/sync/useSyncRefreshControl';
import { CompetitorForm } from './CompetitorForm';
import { CompetitorList } from './CompetitorList';

function listSegments(): SegmentOption<'players' | 'teams'>[] {
  return [
    { value: 'players', label: translate('players.players.title') },
    { value: 'teams', label: translate('players.teams.title') },
  ];
}

const EMPTY_ICONS = {
  players: 'account-plus-outline',
  teams: 'account-multiple-plus-outline',
} as const;

const Toolbar = styled.View`
  padding: 12px 16px 0;
`;

export function PlayersScreen(): ReactElement {
  const [collection, setCollection] = useState<'players' | 'teams'>('players');
  const [isAdding, setIsAdding] = useState(false);
  const refreshControl = useSyncRefreshControl();
  const listedRecords = useFocusedSelector(selectListedRecords)[collection];
  const records = listedRecords.filter((record) => !record.archived);
  const emptyKind = listedRecords.length === 0 ? 'empty' : 'allArchived';
  const addAction = {
    label: translate(`players.${collection}.add`),
    onPress: () => setIsAdding(true),
  };

  return (
    <CollectionScreen
      title={translate('common.tabs.Players')}
      collection={collection}
      addAction={records.length > 0 ? addAction : undefined}
    >
      <Toolbar>
        <SegmentedControl options={listSegments()} value={collection} onChange={setCollection} />
      </Toolbar>
      <FirstSyncGate>
        {records.length > 0 ? (
          <CompetitorList key={collection} collection={collection} records={records} />
        ) : (
          <ScrollContent refreshControl={refreshControl}>
            <EmptyState
              icon={EMPTY_ICONS[collection]}
              title={translate(`players.${collection}.${emptyKind}Title`)}
              message={translate(`players.${collection}.${emptyKind}Message`)}
            >
              <Button icon="plus" {...addAction} />
            </EmptyState>
          </ScrollContent>
        )}
      </FirstSyncGate>
      {isAdding && <CompetitorForm collection={collection} onClose={() => setIsAdding(false)} />}
    </CollectionScreen>
  );
}
