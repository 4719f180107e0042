import type { ReactElement } from 'react';
import { AppScreen } from '../shared/AppScreen';

export function GameEditorScreen(): ReactElement {
  return <AppScreen title="Game">{null}</AppScreen>;
}
