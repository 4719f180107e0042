import type { ReactElement } from 'react';
import { AppScreen } from '../shared/AppScreen';

export function ArchiveScreen(): ReactElement {
  return <AppScreen title="Archive">{null}</AppScreen>;
}
