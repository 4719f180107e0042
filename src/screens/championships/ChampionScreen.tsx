import type { ReactElement } from 'react';
import { AppScreen } from '../shared/AppScreen';

export function ChampionScreen(): ReactElement {
  return <AppScreen title="Champion">{null}</AppScreen>;
}
