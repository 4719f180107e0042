import type { ReactElement } from 'react';
import { NewChampionshipScreen } from '../../screens/championships/NewChampionshipScreen';
import { ChampionshipScreen } from '../../screens/championships/ChampionshipScreen';
import { ChampionScreen } from '../../screens/championships/ChampionScreen';
import { EntrantsScreen } from '../../screens/championships/entrants/EntrantsScreen';
import { BigScreen } from '../../screens/board/BigScreen';
import { Stack } from '../Stack';
import { withLocale } from '../withLocale';

export function renderChampionshipScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="NewChampionship" component={withLocale(NewChampionshipScreen)} />
      <Stack.Screen name="Championship" component={withLocale(ChampionshipScreen)} />
      <Stack.Screen name="Champion" component={withLocale(ChampionScreen)} />
      <Stack.Screen name="Entrants" component={withLocale(EntrantsScreen)} />
      <Stack.Screen
        name="BigScreen"
        component={withLocale(BigScreen)}
        options={{ animation: 'fade', autoHideHomeIndicator: true, navigationBarHidden: true }}
      />
    </Stack.Group>
  );
}
