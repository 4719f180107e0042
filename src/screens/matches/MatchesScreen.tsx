import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { SegmentedControl, type SegmentOption } from '../../components/SegmentedControl';
import { useIsShortWindow } from '../../components/useIsShortWindow';
import type { TabScreenProps } from '../../navigation/routes';
import { translate } from '../../translations/translate';
import { ChampionshipList } from '../championships/ChampionshipList';
import { AppScreen } from '../../containers/AppScreen';
import { FirstSyncGate } from '../../containers/sync/FirstSyncGate';
import { SyncIndicator } from '../../containers/sync/SyncIndicator';
import { MatchList } from './MatchList';

type SegmentName = 'matches' | 'championships';

function listSegments(): SegmentOption<SegmentName>[] {
  return [
    { value: 'matches', label: translate('matches.tab.matches') },
    { value: 'championships', label: translate('matches.tab.championships') },
  ];
}

const Toolbar = styled.View`
  padding: 12px 16px 0;
`;

export function MatchesScreen({ navigation }: TabScreenProps<'Matches'>): ReactElement {
  const [segment, setSegment] = useState<SegmentName>('matches');
  const showsMatches = segment === 'matches';
  const hasFooter = !useIsShortWindow();
  const addButton = (
    <Button
      variant={hasFooter ? 'action' : 'header'}
      icon="plus"
      label={translate(showsMatches ? 'matches.tab.newMatch' : 'matches.tab.newChampionship')}
      onPress={() => navigation.navigate(showsMatches ? 'NewMatch' : 'NewChampionship')}
    />
  );
  return (
    <AppScreen
      title={translate('common.tabs.Matches')}
      actions={
        <>
          <SyncIndicator />
          {!hasFooter && addButton}
        </>
      }
      footer={hasFooter && addButton}
    >
      <Toolbar>
        <SegmentedControl options={listSegments()} value={segment} onChange={setSegment} />
      </Toolbar>
      <FirstSyncGate>{showsMatches ? <MatchList /> : <ChampionshipList />}</FirstSyncGate>
    </AppScreen>
  );
}
