import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { ForgotPasswordScreen } from '../screens/auth/ForgotPasswordScreen';
import { OpeningScreen } from '../screens/auth/OpeningScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { ChampionScreen } from '../screens/championships/ChampionScreen';
import { ChampionshipScreen } from '../screens/championships/ChampionshipScreen';
import { NewChampionshipScreen } from '../screens/championships/NewChampionshipScreen';
import { GameEditorScreen } from '../screens/games/GameEditorScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { LiveMatchScreen } from '../screens/matches/live/LiveMatchScreen';
import { MatchDetailScreen } from '../screens/matches/detail/MatchDetailScreen';
import { NewMatchScreen } from '../screens/matches/new/NewMatchScreen';
import { ArchiveScreen } from '../screens/players/ArchiveScreen';
import { BackupsScreen } from '../screens/settings/BackupsScreen';
import { ImportScreen } from '../screens/transfer/ImportScreen';
import { useAppSelector } from '../store/hooks';
import { selectIsAccountOpen } from '../store/session/sessionSelectors';
import { MainTabs } from './MainTabs';
import type { StackParams } from './routes';

const Stack = createNativeStackNavigator<StackParams>();

export function RootNavigator(): ReactElement {
  const { isDark, colors } = useTheme();
  const accountId = useAppSelector((state) => state.session.account?.id);
  const isAccountOpen = useAppSelector(selectIsAccountOpen);
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  if (accountId && !isAccountOpen) return <OpeningScreen />;

  return (
    <NavigationContainer
      key={accountId}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {accountId ? (
          <>
            <Stack.Screen name="Tabs" component={MainTabs} />
            <Stack.Screen name="NewMatch" component={NewMatchScreen} />
            <Stack.Screen name="LiveMatch" component={LiveMatchScreen} />
            <Stack.Screen name="MatchDetail" component={MatchDetailScreen} />
            <Stack.Screen name="History" component={HistoryScreen} />
            <Stack.Screen name="Archive" component={ArchiveScreen} />
            <Stack.Screen name="GameEditor" component={GameEditorScreen} />
            <Stack.Screen name="NewChampionship" component={NewChampionshipScreen} />
            <Stack.Screen name="Championship" component={ChampionshipScreen} />
            <Stack.Screen name="Champion" component={ChampionScreen} />
            <Stack.Screen name="Backups" component={BackupsScreen} />
            <Stack.Screen name="Import" component={ImportScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="SignUp" component={SignUpScreen} />
            <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
