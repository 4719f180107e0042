import type { ReactElement } from 'react';
import { GameEditorScreen } from '../../screens/games/editor/GameEditorScreen';
import { Stack } from '../Stack';
import { withLocale } from '../withLocale';

export function renderGameScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="GameEditor" component={withLocale(GameEditorScreen)} />
    </Stack.Group>
  );
}
