import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { GradientFill } from '../../components/GradientFill';
import { PaddedCard, WrappingRow } from '../../components/layout';
import { Logo } from '../../components/Logo';
import { ToastOutlet } from '../../components/Toast';
import { useIsShortWindow } from '../../components/useIsShortWindow';
import { translate } from '../../translations/translate';

const CARD_OVERLAP = 44;
const FILL_STYLE = { flex: 1 };

const Hero = styled.View<{ $topInset: number }>`
  align-items: center;
  gap: 6px;
  padding: ${({ $topInset }) => $topInset}px 16px ${CARD_OVERLAP + 20}px;
`;

const Content = styled.View<{ $bottomInset: number }>`
  width: 100%;
  max-width: 480px;
  align-self: center;
  gap: 8px;
  margin-top: ${-CARD_OVERLAP}px;
  padding: 0 16px ${({ $bottomInset }) => $bottomInset + 16}px;
`;

// Keeps the light status bar readable when the card scrolls beneath it.
const StatusBarFill = styled.View<{ $height: number }>`
  position: absolute;
  top: 0;
  right: 0;
  left: 0;
  height: ${({ $height }) => $height}px;
  background-color: ${({ theme }) => theme.gradients.action[0]};
`;

const ToastArea = styled.View<{ $bottomInset: number }>`
  position: absolute;
  right: 0;
  bottom: ${({ $bottomInset }) => $bottomInset + 8}px;
  left: 0;
`;

const AlternativeRow = styled(WrappingRow)`
  justify-content: center;
`;

interface AuthLayoutProps {
  title: string;
  /** The link below the card. */
  alternative: { question: string; label: string; onPress: () => void };
  children: ReactNode;
}

export function AuthLayout({ title, alternative, children }: AuthLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isShort = useIsShortWindow();
  return (
    <KeyboardAvoidingView behavior="padding" style={FILL_STYLE}>
      <ScrollView keyboardShouldPersistTaps="handled" bounces={false}>
        <Hero $topInset={insets.top + (isShort ? 8 : 40)}>
          <GradientFill name="action" />
          {!isShort && <Logo size={84} />}
          <AppText size={34} weight="bold" color="onColor" maxFontSizeMultiplier={1.2}>
            {translate('common.appName')}
          </AppText>
          <AppText color="onColorSecondary" align="center">
            {translate('auth.tagline')}
          </AppText>
        </Hero>
        <Content $bottomInset={insets.bottom}>
          <PaddedCard>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {children}
          </PaddedCard>
          <AlternativeRow $gap={6}>
            <AppText color="textSecondary">{alternative.question}</AppText>
            <Button variant="link" label={alternative.label} onPress={alternative.onPress} />
          </AlternativeRow>
        </Content>
      </ScrollView>
      <StatusBarFill $height={insets.top} />
      {isFocused && (
        <ToastArea $bottomInset={insets.bottom}>
          <ToastOutlet />
        </ToastArea>
      )}
    </KeyboardAvoidingView>
  );
}
