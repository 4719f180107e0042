import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column, Fill, Row, WrappingRow } from '../../components/layout';
import { Logo } from '../../components/Logo';
import { ScrollContent } from '../../components/ScrollContent';
import { AppScreen } from '../../containers/AppScreen';
import { PrivacyLink } from './PrivacyLink';

const Content = styled(Column)`
  width: 100%;
  max-width: 480px;
  align-self: center;
  padding-top: 4px;
`;

const AlternativeRow = styled(WrappingRow)`
  justify-content: center;
`;

interface AuthLayoutProps {
  title: string;
  message: string;
  /** The link below the form. */
  alternative?: { question: string; label: string; onPress: () => void };
  hasPrivacyLink?: boolean;
  children: ReactNode;
}

export function AuthLayout({
  title,
  message,
  alternative,
  hasPrivacyLink = false,
  children,
}: AuthLayoutProps): ReactElement {
  return (
    <AppScreen title={title}>
      <ScrollContent>
        <Content $gap={12}>
          <Row $gap={12}>
            <Logo size={52} />
            <Fill>
              <AppText color="textSecondary">{message}</AppText>
            </Fill>
          </Row>
          {children}
          {alternative && (
            <AlternativeRow $gap={6}>
              <AppText color="textSecondary">{alternative.question}</AppText>
              <Button variant="link" label={alternative.label} onPress={alternative.onPress} />
            </AlternativeRow>
          )}
          {hasPrivacyLink && <PrivacyLink />}
        </Content>
      </ScrollContent>
    </AppScreen>
  );
}
