import type { ReactElement } from 'react';
import { AppScreen } from '../shared/AppScreen';

export function StatsScreen(): ReactElement {
  return <AppScreen title="Stats">{null}</AppScreen>;
}
