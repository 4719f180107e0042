import type { ReactElement } from 'react';
import { AppScreen } from '../shared/AppScreen';

export function NewChampionshipScreen(): ReactElement {
  return <AppScreen title="New championship">{null}</AppScreen>;
}
