import type { ReactElement } from 'react';
import { HistoryScreen } from '../../screens/history/HistoryScreen';
import { ArchiveScreen } from '../../screens/players/ArchiveScreen';
import { CompetitorScreen } from '../../screens/players/page/CompetitorScreen';
import { ShareScreen } from '../../screens/share/ShareScreen';
import { Stack } from '../Stack';

export function renderRosterScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="Competitor" component={CompetitorScreen} />
      <Stack.Screen name="Archive" component={ArchiveScreen} />
      <Stack.Screen name="Share" component={ShareScreen} />
    </Stack.Group>
  );
}
