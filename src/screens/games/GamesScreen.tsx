import type { ReactElement } from 'react';
import { AppScreen } from '../shared/AppScreen';

export function GamesScreen(): ReactElement {
  return <AppScreen title="Games">{null}</AppScreen>;
}
