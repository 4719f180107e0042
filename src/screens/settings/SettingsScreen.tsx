import type { ReactElement } from 'react';
import { AppScreen } from '../shared/AppScreen';

export function SettingsScreen(): ReactElement {
  return <AppScreen title="Settings">{null}</AppScreen>;
}
