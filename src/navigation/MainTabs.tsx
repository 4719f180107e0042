import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { GamesScreen } from '../screens/games/GamesScreen';
import { MatchesScreen } from '../screens/matches/MatchesScreen';
import { PlayersScreen } from '../screens/players/PlayersScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StatsScreen } from '../screens/stats/StatsScreen';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';
import { withLocale } from './withLocale';

const Tabs = createBottomTabNavigator<TabParams>();

export function MainTabs(): ReactElement {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      <Tabs.Screen name="Matches" component={withLocale(MatchesScreen)} />
      <Tabs.Screen name="Players" component={withLocale(PlayersScreen)} />
      <Tabs.Screen name="Games" component={withLocale(GamesScreen)} />
      <Tabs.Screen name="Stats" component={withLocale(StatsScreen)} />
      <Tabs.Screen name="Settings" component={withLocale(SettingsScreen)} />
    </Tabs.Navigator>
  );
}
