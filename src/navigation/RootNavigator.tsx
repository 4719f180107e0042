import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { ForgotPasswordScreen } from '../screens/auth/ForgotPasswordScreen';
import { OpeningScreen } from '../screens/auth/OpeningScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { useAppSelector } from '../store/hooks';
import { selectIsAccountOpen } from '../store/session/sessionSelectors';
import { renderAccountScreens } from './groups/accountScreens';
import { renderChampionshipScreens } from './groups/championshipScreens';
import { renderGameScreens } from './groups/gameScreens';
import { renderMatchScreens } from './groups/matchScreens';
import { renderRosterScreens } from './groups/rosterScreens';
import { MainTabs } from './MainTabs';
import { Stack } from './Stack';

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
            {renderAccountScreens()}
            {renderMatchScreens()}
            {renderRosterScreens()}
            {renderGameScreens()}
            {renderChampionshipScreens()}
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
