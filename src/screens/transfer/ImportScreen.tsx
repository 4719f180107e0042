import type { ReactElement } from 'react';
import { AppScreen } from '../shared/AppScreen';

export function ImportScreen(): ReactElement {
  return <AppScreen title="Import">{null}</AppScreen>;
}
