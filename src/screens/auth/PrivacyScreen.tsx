import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { Fill, Row } from '../../components/layout';
import { ListCard } from '../../components/ListCard';
import { ScrollContent } from '../../components/ScrollContent';
import { AppScreen } from '../../containers/AppScreen';
import { translate } from '../../translations/translate';

const TOPICS = [
  ['guest', 'cellphone'],
  ['account', 'cloud-lock-outline'],
  ['tracking', 'eye-off-outline'],
  ['deletion', 'trash-can-outline'],
] as const;

const TopicRow = styled(Row)`
  align-items: flex-start;
  padding: 14px;
`;

export function PrivacyScreen(): ReactElement {
  return (
    <AppScreen title={translate('auth.privacy.title')}>
      <ScrollContent>
        <ListCard>
          {TOPICS.map(([topic, icon]) => (
            <TopicRow key={topic} $gap={12}>
              <IconTile name={icon} />
              <Fill>
                <AppText role="heading" variant="label">
                  {translate(`auth.privacy.${topic}.title`)}
                </AppText>
                <AppText color="textSecondary">{translate(`auth.privacy.${topic}.text`)}</AppText>
              </Fill>
            </TopicRow>
          ))}
        </ListCard>
      </ScrollContent>
    </AppScreen>
  );
}
