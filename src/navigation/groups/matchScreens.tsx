import type { ReactElement } from 'react';
import { NewMatchScreen } from '../../screens/matches/new/NewMatchScreen';
import { LiveMatchScreen } from '../../screens/matches/live/LiveMatchScreen';
import { MatchDetailScreen } from '../../screens/matches/detail/MatchDetailScreen';
import { EditMatchScreen } from '../../screens/matches/edit/EditMatchScreen';
import { Stack } from '../Stack';
import { withLocale } from '../withLocale';

export function renderMatchScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="NewMatch" component={withLocale(NewMatchScreen)} />
      <Stack.Screen name="LiveMatch" component={withLocale(LiveMatchScreen)} />
      <Stack.Screen name="EditMatch" component={withLocale(EditMatchScreen)} />
      <Stack.Screen name="MatchDetail" component={withLocale(MatchDetailScreen)} />
    </Stack.Group>
  );
}
