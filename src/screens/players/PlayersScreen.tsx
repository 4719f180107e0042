import type { ReactElement } from 'react';
import { AppScreen } from '../shared/AppScreen';

export function PlayersScreen(): ReactElement {
  return <AppScreen title="Players \& Teams">{null}</AppScreen>;
}
