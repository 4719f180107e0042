import type { ReactElement } from 'react';
import { HistoryScreen } from '../../screens/history/HistoryScreen';
import { ArchiveScreen } from '../../screens/players/ArchiveScreen';
import { CompetitorScreen } from '../../screens/players/page/CompetitorScreen';
import { ShareScreen } from '../../screens/share/ShareScreen';
import { Stack } from '../Stack';
import { withLocale } from '../withLocale';

export function renderRosterScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="History" component={withLocale(HistoryScreen)} />
      <Stack.Screen name="Competitor" component={withLocale(CompetitorScreen)} />
      <Stack.Screen name="Archive" component={withLocale(ArchiveScreen)} />
      <Stack.Screen name="Share" component={withLocale(ShareScreen)} />
    </Stack.Group>
  );
}
