import type { ReactElement } from 'react';
import { AppScreen } from '../shared/AppScreen';

export function HistoryScreen(): ReactElement {
  return <AppScreen title="History">{null}</AppScreen>;
}
