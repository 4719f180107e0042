import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { AccountRoutes } from './accountRoutes';
import type { ChampionshipRoutes } from './championshipRoutes';
import type { GameRoutes } from './gameRoutes';
import type { MatchRoutes } from './matchRoutes';
import type { RosterRoutes } from './rosterRoutes';
import type { ShareRoutes } from './shareRoutes';

export type TabParams = {
  Matches: undefined;
  Players: undefined;
  Games: undefined;
  /** `competitorId` is a player's or a team's id. */
  Stats: { competitorId?: string; championshipId?: string } | undefined;
  Settings: undefined;
};

export type StackParams = AccountRoutes &
  MatchRoutes &
  RosterRoutes &
  GameRoutes &
  ChampionshipRoutes &
  ShareRoutes & { Tabs: NavigatorScreenParams<TabParams> | undefined };

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;

export function useAppNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation();
}
