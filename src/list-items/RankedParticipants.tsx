import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../components/AppText';
import { AvatarStack } from '../components/Avatar';
import { Icon } from '../components/Icon';
import { Column, Fill, Row } from '../components/layout';
import { getMatchRanks, getWinnerSeats } from '../domain/match/results';
import type { Match } from '../domain/records/match';
import type { Profile } from '../domain/roster/profiles';
import { formatNumber, formatOrdinal } from '../formatters/format';
import { translate } from '../translations/translate';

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
  const ranks = getMatchRanks(match);
  const winnerSeats = getWinnerSeats(match);
  const rows = profiles
    .map((profile, seat) => ({
      profile,
      seat,
      rank: ranks[seat] ?? 0,
      total: match.participants[seat]?.finalTotal ?? null,
    }))
    .sort((first, second) => first.rank - second.rank);

  return (
    <Column $gap={0}>
      {rows.map(({ profile, seat, rank, total }) => {
        const totalLabel =
          total === null ? translate('matches.result.noScore') : formatNumber(total);
        return (
          <ParticipantRow
            key={seat}
            accessible
            aria-label={[formatOrdinal(rank), profile.name, totalLabel].join(', ')}
          >
            <Rank variant="small" color="textSecondary" align="center" isNumeric>
              {rank}
            </Rank>
            <AvatarStack members={profile.members} size={28} maxCount={3} />
            <Fill>
              <Row $gap={6}>
                <AppText variant="label" numberOfLines={2}>
                  {profile.name}
                </AppText>
                {winnerSeats.includes(seat) && <Icon name="crown" size={18} color="accent" />}
              </Row>
            </Fill>
            <AppText variant="heading" isNumeric>
              {formatNumber(total)}
            </AppText>
          </ParticipantRow>
        );
      })}
    </Column>
  );
}
