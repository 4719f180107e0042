import type { ReactElement } from 'react';
import { AppScreen } from '../shared/AppScreen';

export function ChampionshipScreen(): ReactElement {
  return <AppScreen title="Championship">{null}</AppScreen>;
}
