import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { AvatarStack } from '../../../components/Avatar';
import { Fill, Row, WrappingRow } from '../../../components/layout';
import { Touchable } from '../../../components/Touchable';
import type { Profile } from '../../../domain/roster/profiles';
import type { CompetitorSummary } from '../../../domain/statistics/competitorSummary';
import { formatNumber } from '../../../formatters/format';
import { describeWinCount } from '../../../formatters/usageText';
import { useAppNavigation } from '../../../navigation/routes';
import { translate } from '../../../translations/translate';

const MIN_CARD_WIDTH = 160;

const Cards = styled(WrappingRow)`
  align-items: stretch;
`;

const Card = styled(Touchable)<{ $minWidth: number }>`
  flex-grow: 1;
  flex-basis: ${({ $minWidth }) => $minWidth}px;
  max-width: 100%;
  gap: 6px;
  padding: 12px;
  border: 1px solid ${({ theme }) => theme.colors.border};
  border-radius: ${({ theme }) => theme.radii.card}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

interface RelationCardProps {
  title: string;
  profile: Profile;
  record: string;
}

function RelationCard({ title, profile, record }: RelationCardProps): ReactElement {
  const navigation = useAppNavigation();
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      $minWidth={MIN_CARD_WIDTH * fontScale}
      aria-label={`${title}: ${profile.name}, ${record}`}
      onPress={() => navigation.push('Competitor', { competitorId: profile.id })}
    >
      <AppText variant="small" color="textSecondary">
        {title}
      </AppText>
      <Row>
        <AvatarStack members={profile.members} size={34} maxCount={3} />
        <Fill>
          <AppText variant="label">{profile.name}</AppText>
          <AppText variant="small" color="textSecondary">
            {record}
          </AppText>
        </Fill>
      </Row>
    </Card>
  );
}

/** The closest rival and the best partner. Each opens that player's or team's page. */
export function RelationCards({
  summary: { closestRival, bestPartner },
}: {
  summary: CompetitorSummary;
}): ReactElement | null {
  if (!closestRival && !bestPartner) return null;
  return (
    <Cards>
      {closestRival && (
        <RelationCard
          title={translate('players.page.closestRival')}
          profile={closestRival}
          record={translate('players.page.rivalRecord', {
            ahead: formatNumber(closestRival.aheadCount),
            behind: formatNumber(closestRival.behindCount),
            meetings: formatNumber(closestRival.meetingCount),
          })}
        />
      )}
      {bestPartner && (
        <RelationCard
          title={translate('players.page.bestPartner')}
          profile={bestPartner}
          record={describeWinCount(bestPartner)}
        />
      )}
    </Cards>
  );
}
