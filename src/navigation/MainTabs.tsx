import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { GamesScreen } from '../screens/games/GamesScreen';
import { MatchesScreen } from '../screens/matches/MatchesScreen';
import { PlayersScreen } from '../screens/players/PlayersScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StatsScreen } from '../screens/stats/StatsScreen';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export function MainTabs(): ReactElement {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      <Tabs.Screen name="Matches" component={MatchesScreen} />
      <Tabs.Screen name="Players" component={PlayersScreen} />
      <Tabs.Screen name="Games" component={GamesScreen} />
      <Tabs.Screen name="Stats" component={StatsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
