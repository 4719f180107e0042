import type { ReactElement } from 'react';
import { GameEditorScreen } from '../../screens/games/editor/GameEditorScreen';
import { Stack } from '../Stack';

export function renderGameScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="GameEditor" component={GameEditorScreen} />
    </Stack.Group>
  );
}
