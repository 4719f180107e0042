import type { ReactElement } from 'react';
import { NewChampionshipScreen } from '../../screens/championships/NewChampionshipScreen';
import { ChampionshipScreen } from '../../screens/championships/ChampionshipScreen';
import { ChampionScreen } from '../../screens/championships/ChampionScreen';
import { EntrantsScreen } from '../../screens/championships/entrants/EntrantsScreen';
import { BigScreen } from '../../screens/board/BigScreen';
import { Stack } from '../Stack';

export function renderChampionshipScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="NewChampionship" component={NewChampionshipScreen} />
      <Stack.Screen name="Championship" component={ChampionshipScreen} />
      <Stack.Screen name="Champion" component={ChampionScreen} />
      <Stack.Screen name="Entrants" component={EntrantsScreen} />
      <Stack.Screen
        name="BigScreen"
        component={BigScreen}
        options={{ animation: 'fade', autoHideHomeIndicator: true, navigationBarHidden: true }}
      />
    </Stack.Group>
  );
}
