import type { ReactElement } from 'react';
import { HistoryScreen } from '../../screens/history/HistoryScreen';
import { ArchiveScreen } from '../../screens/players/ArchiveScreen';
import { Stack } from '../Stack';

export function renderRosterScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="Archive" component={ArchiveScreen} />
    </Stack.Group>
  );
}
