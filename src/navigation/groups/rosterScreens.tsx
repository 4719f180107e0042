import type { ReactElement } from 'react';
import { HistoryScreen } from '../../screens/history/HistoryScreen';
import { ArchiveScreen } from '../../screens/players/ArchiveScreen';
import { CompetitorScreen } from '../../screens/players/page/CompetitorScreen';
import { Stack } from '../Stack';

export function renderRosterScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="Competitor" component={CompetitorScreen} />
      <Stack.Screen name="Archive" component={ArchiveScreen} />
    </Stack.Group>
  );
}
