import type { ReactElement } from 'react';
import { NewChampionshipScreen } from '../../screens/championships/NewChampionshipScreen';
import { ChampionshipScreen } from '../../screens/championships/ChampionshipScreen';
import { ChampionScreen } from '../../screens/championships/ChampionScreen';
import { Stack } from '../Stack';

export function renderChampionshipScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="NewChampionship" component={NewChampionshipScreen} />
      <Stack.Screen name="Championship" component={ChampionshipScreen} />
      <Stack.Screen name="Champion" component={ChampionScreen} />
    </Stack.Group>
  );
}
