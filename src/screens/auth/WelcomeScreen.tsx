import { useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column, Fill, Row, WrappingRow } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { openGuestSession } from '../../store/session/sessionThunks';
import { translate } from '../../translations/translate';
import { ExpiredAccountNotice } from './ExpiredAccountNotice';
import { LanguageLink } from './LanguageLink';
import { PrivacyLink } from './PrivacyLink';
import { SignInForm } from './SignInForm';
import { WelcomeHero } from './WelcomeHero';

const SCREEN_STYLE = { flex: 1, flexDirection: 'row' } as const;
const CONTENT_STYLE = { flexGrow: 1, justifyContent: 'center' } as const;

const Actions = styled(Column)`
  width: 100%;
  max-width: 480px;
  align-self: center;
  padding: 16px 16px 4px;
`;

const Footer = styled(WrappingRow)`
  justify-content: center;
`;

const DividerLine = styled(Fill)`
  height: 1px;
  background-color: ${({ theme }) => theme.colors.border};
`;

// Keeps the light status bar readable when the form lies beneath it.
const StatusBarFill = styled.View<{ $height: number }>`
  position: absolute;
  top: 0;
  right: 0;
  left: 0;
  height: ${({ $height }) => $height}px;
  background-color: ${({ theme }) => theme.gradients.action[2]};
`;

export function WelcomeScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const hasDeletedAccount = useAppSelector((state) => state.session.hasDeletedAccount);
  const scrollView = useRef<ScrollView>(null);
  const isLandscape = width > height;

  // The system reveals only the focused field, which would leave "Sign in" under the keyboard.
  useEffect(() => {
    if (isLandscape) return;
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollView.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, [isLandscape]);

  return (
    <KeyboardAvoidingView behavior="padding" style={SCREEN_STYLE}>
      {isLandscape && (
        <Fill>
          <WelcomeHero isBesideForm />
        </Fill>
      )}
      <Fill>
        <ScrollView
          ref={scrollView}
          keyboardShouldPersistTaps="handled"
          bounces={false}
          contentContainerStyle={[
            CONTENT_STYLE,
            { paddingBottom: insets.bottom },
            isLandscape && { paddingTop: insets.top, paddingRight: insets.right },
          ]}
        >
          {!isLandscape && <WelcomeHero isBesideForm={false} />}
          <Actions>
            {hasDeletedAccount && (
              <Notice tone="success" message={translate('settings.deletion.done')} />
            )}
            <Button
              variant="action"
              icon="play"
              label={translate('auth.startScoring')}
              onPress={() => void dispatch(openGuestSession())}
            />
            <AppText variant="small" color="textSecondary" align="center">
              {translate('auth.noAccountNeeded')}
            </AppText>
            <Row>
              <DividerLine />
              <AppText variant="small" color="textSecondary">
                {translate('auth.orSignIn')}
              </AppText>
              <DividerLine />
            </Row>
            <ExpiredAccountNotice />
            <Column $gap={0}>
              <SignInForm />
              <Footer $gap={0}>
                <LanguageLink />
                <PrivacyLink />
              </Footer>
            </Column>
          </Actions>
        </ScrollView>
      </Fill>
      <StatusBarFill $height={insets.top} />
    </KeyboardAvoidingView>
  );
}
