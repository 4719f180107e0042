import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { translate } from '../translations/translate';
import { AppText } from './AppText';
import { EmptyArtwork } from './EmptyArtwork';
import type { IconName } from './Icon';
import { Column } from './layout';
import { useIsShortWindow } from './useIsShortWindow';

const Container = styled.View`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  gap: 16px;
  padding: 16px;
`;

const TextColumn = styled(Column)`
  max-width: 320px;
`;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The button that leads out of this state. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const isShort = useIsShortWindow();
  return (
    <Container>
      {!isShort && <EmptyArtwork icon={icon} />}
      <TextColumn $gap={6}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        {!!message && (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        )}
      </TextColumn>
      {children}
    </Container>
  );
}

export function LoadingState({
  message = translate('common.loading'),
}: {
  message?: string;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Container>
      <ActivityIndicator size="large" color={colors.accent} />
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
    </Container>
  );
}
