import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { HistoryPrecomputer } from '../containers/HistoryPrecomputer';
import { ForgotPasswordScreen } from '../screens/auth/ForgotPasswordScreen';
import { OpeningScreen } from '../screens/auth/OpeningScreen';
import { PrivacyScreen } from '../screens/auth/PrivacyScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { GuestTransferSheet } from '../screens/settings/GuestTransferSheet';
import { useAppSelector } from '../store/hooks';
import { selectIsSessionOpen, selectSessionOwnerId } from '../store/session/sessionSelectors';
import { renderAccountScreens } from './groups/accountScreens';
import { renderChampionshipScreens } from './groups/championshipScreens';
import { renderGameScreens } from './groups/gameScreens';
import { renderMatchScreens } from './groups/matchScreens';
import { renderRosterScreens } from './groups/rosterScreens';
import { MainTabs } from './MainTabs';
import { Stack } from './Stack';
import { withLocale } from './withLocale';

export function RootNavigator(): ReactElement {
  const { isDark, colors } = useTheme();
  const hasOwner = useAppSelector((state) => selectSessionOwnerId(state) !== null);
  const isSessionOpen = useAppSelector(selectIsSessionOpen);
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  if (hasOwner && !isSessionOpen) return <OpeningScreen />;

  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {hasOwner && (
          <>
            <Stack.Screen name="Tabs" component={withLocale(MainTabs)} />
            {renderAccountScreens()}
            {renderMatchScreens()}
            {renderRosterScreens()}
            {renderGameScreens()}
            {renderChampionshipScreens()}
          </>
        )}
        <Stack.Screen
          name="SignIn"
          component={withLocale(hasOwner ? SignInScreen : WelcomeScreen)}
        />
        <Stack.Screen name="SignUp" component={withLocale(SignUpScreen)} />
        <Stack.Screen name="ForgotPassword" component={withLocale(ForgotPasswordScreen)} />
        <Stack.Screen name="Privacy" component={withLocale(PrivacyScreen)} />
      </Stack.Navigator>
      <GuestTransferSheet />
      <HistoryPrecomputer />
    </NavigationContainer>
  );
}
