import type { ReactElement } from 'react';
import { BackupsScreen } from '../../screens/settings/BackupsScreen';
import { ImportScreen } from '../../screens/transfer/ImportScreen';
import { Stack } from '../Stack';

export function renderAccountScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="Backups" component={BackupsScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
    </Stack.Group>
  );
}
