import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { GradientFill } from '../../components/GradientFill';
import { Icon } from '../../components/Icon';
import { Card, Fill } from '../../components/layout';
import { Touchable } from '../../components/Touchable';
import type { Account } from '../../domain/account';
import { getInitial } from '../../domain/names';
import { translate } from '../../translations/translate';

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 14px;
  padding: 14px;
`;

const AvatarCircle = styled.View`
  width: 56px;
  height: 56px;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  border: 1px solid ${({ theme }) => theme.colors.gradientBorder};
  border-radius: 28px;
`;

interface ProfileCardProps {
  account: Account;
  onPress: () => void;
}

export function ProfileCard({ account, onPress }: ProfileCardProps): ReactElement {
  const { displayName, email } = account;
  const name = displayName || translate('settings.name.missing');
  return (
    <Card>
      <Container
        aria-label={translate('settings.name.editLabel', { name, email })}
        onPress={() => onPress()}
      >
        <AvatarCircle>
          <GradientFill name="action" />
          <AppText variant="display" color="onColor" allowFontScaling={false}>
            {getInitial(displayName || email)}
          </AppText>
        </AvatarCircle>
        <Fill>
          <AppText variant="title" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {name}
          </AppText>
          <AppText variant="small" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
            {email}
          </AppText>
        </Fill>
        <Icon name="pencil-outline" color="accent" />
      </Container>
    </Card>
  );
}
