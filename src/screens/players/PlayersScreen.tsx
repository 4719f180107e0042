import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { HeaderIconButton } from '../../components/IconButton';
import { ScrollContent } from '../../components/ScrollContent';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { TabScreenProps } from '../../navigation/routes';
import { selectListedRecords } from '../../store/roster/rosterSelectors';
import { translate } from '../../translations/translate';
import { AppScreen } from '../shared/AppScreen';
import { useFocusedSelector } from '../shared/useFocusedSelector';
import { FirstSyncGate } from '../sync/FirstSyncGate';
import { useSyncRefreshControl } from '../sync/useSyncRefreshControl';
import { CompetitorForm } from './CompetitorForm';
import { CompetitorList } from './CompetitorList';

const SEGMENTS = [
  { value: 'players', label: translate('players.players.title') },
  { value: 'teams', label: translate('players.teams.title') },
] as const;

const EMPTY_ICONS = {
  players: 'account-plus-outline',
  teams: 'account-multiple-plus-outline',
} as const;

const Toolbar = styled.View`
  padding: 12px 16px 0;
`;

export function PlayersScreen({ navigation }: TabScreenProps<'Players'>): ReactElement {
  const [collection, setCollection] = useState<'players' | 'teams'>('players');
  const [isAdding, setIsAdding] = useState(false);
  const refreshControl = useSyncRefreshControl();
  const listedRecords = useFocusedSelector(selectListedRecords)[collection];
  const records = listedRecords.filter((record) => !record.archived);
  const emptyKind = listedRecords.length === 0 ? 'empty' : 'allArchived';

  const addButton = (
    <Button
      icon="plus"
      label={translate(`players.${collection}.add`)}
      onPress={() => setIsAdding(true)}
    />
  );

  return (
    <AppScreen
      title={translate('common.tabs.Players')}
      actions={
        <HeaderIconButton
          icon="archive-outline"
          accessibilityLabel={translate(`players.archive.title.${collection}`)}
          onPress={() => navigation.navigate('Archive', { collection })}
        />
      }
      footer={records.length > 0 && addButton}
    >
      <Toolbar>
        <SegmentedControl options={SEGMENTS} value={collection} onChange={setCollection} />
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
              {addButton}
            </EmptyState>
          </ScrollContent>
        )}
      </FirstSyncGate>
      {isAdding && <CompetitorForm collection={collection} onClose={() => setIsAdding(false)} />}
    </AppScreen>
  );
}
