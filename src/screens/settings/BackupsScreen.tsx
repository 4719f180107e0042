import type { ReactElement } from 'react';
import { AppScreen } from '../shared/AppScreen';

export function BackupsScreen(): ReactElement {
  return <AppScreen title="Backups">{null}</AppScreen>;
}
