import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabParams = {
  Matches: undefined;
  Players: undefined;
  Games: undefined;
  /** `competitorId` is a player's or a team's id. */
  Stats: { competitorId?: string; championshipId?: string } | undefined;
  Settings: undefined;
};

export type StackParams = {
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: { email: string };
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  NewMatch: { rematchOfId?: string; gameId?: string } | undefined;
  LiveMatch: { matchId: string };
  MatchDetail: { matchId: string };
  History:
    { gameId?: string; playerId?: string; teamId?: string; championshipId?: string } | undefined;
  Archive: { collection: 'players' | 'teams' | 'games' };
  /** `gameId` edits a game or template, and `duplicateOfId` starts a new game from one. */
  GameEditor: { gameId?: string; duplicateOfId?: string } | undefined;
  NewChampionship: undefined;
  Championship: { championshipId: string };
  Champion: { championshipId: string };
  Backups: undefined;
  Import: undefined;
};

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
