import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../components/AppText';
import { AvatarStack } from '../components/Avatar';
import { Icon } from '../components/Icon';
import { Column, Fill, Row } from '../components/layout';
import type { Match } from '../domain/records/match';
import type { Profile } from '../domain/roster/profiles';
import { listResultRows } from '../formatters/resultRows';

const ParticipantRow = styled(Row)`
  min-height: 44px;
`;

const Rank = styled(AppText)`
  min-width: 18px;
`;

export function RankedParticipants({
  match,
  profiles,
}: {
  match: Match;
  profiles: readonly Profile[];
}): ReactElement {
  return (
    <Column $gap={0}>
      {listResultRows(match, profiles).map((row) => (
        <ParticipantRow key={row.key} accessible aria-label={row.accessibilityLabel}>
          <Rank variant="small" color="textSecondary" align="center" isNumeric>
            {row.rankText}
          </Rank>
          <AvatarStack members={row.profile.members} size={28} maxCount={3} />
          <Fill>
            <Row $gap={6}>
              <AppText variant="label" numberOfLines={2}>
                {row.profile.name}
              </AppText>
              {row.isWinner && <Icon name="crown" size={18} color="accent" />}
            </Row>
            {!!row.details && (
              <AppText variant="small" color="textSecondary">
                {row.details}
              </AppText>
            )}
          </Fill>
          <AppText variant="heading" isNumeric>
            {row.totalText}
          </AppText>
        </ParticipantRow>
      ))}
    </Column>
  );
}
