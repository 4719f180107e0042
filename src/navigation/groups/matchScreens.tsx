import type { ReactElement } from 'react';
import { NewMatchScreen } from '../../screens/matches/new/NewMatchScreen';
import { LiveMatchScreen } from '../../screens/matches/live/LiveMatchScreen';
import { MatchDetailScreen } from '../../screens/matches/detail/MatchDetailScreen';
import { EditMatchScreen } from '../../screens/matches/edit/EditMatchScreen';
import { Stack } from '../Stack';

export function renderMatchScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="NewMatch" component={NewMatchScreen} />
      <Stack.Screen name="LiveMatch" component={LiveMatchScreen} />
      <Stack.Screen name="EditMatch" component={EditMatchScreen} />
      <Stack.Screen name="MatchDetail" component={MatchDetailScreen} />
    </Stack.Group>
  );
}
