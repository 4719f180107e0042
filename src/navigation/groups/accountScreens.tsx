import type { ReactElement } from 'react';
import { BackupsScreen } from '../../screens/settings/BackupsScreen';
import { ImportScreen } from '../../screens/transfer/ImportScreen';
import { Stack } from '../Stack';
import { withLocale } from '../withLocale';

export function renderAccountScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="Backups" component={withLocale(BackupsScreen)} />
      <Stack.Screen name="Import" component={withLocale(ImportScreen)} />
    </Stack.Group>
  );
}
