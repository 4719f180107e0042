import type { ReactElement } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { AvatarStack } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { WrappingRow } from '../../../components/layout';
import { Touchable } from '../../../components/Touchable';
import { getLastRoundNumber } from '../../../domain/match/lineupEdits';
import type { DealerPosition } from '../../../domain/match/dealer';
import { getInitialTotal, getStartingTotal } from '../../../domain/match/startingTotals';
import type { Match, Participant } from '../../../domain/records/match';
import type { Profile } from '../../../domain/roster/profiles';
import { formatNumber, joinDetails } from '../../../formatters/format';
import { countNamedRounds } from '../../../formatters/matchText';
import { describeMembers } from '../../../formatters/profileText';
import { translate } from '../../../translations/translate';

const Summary = styled(WrappingRow)`
  flex: 1;
  justify-content: space-between;
`;

const TextColumn = styled.View`
  flex-shrink: 1;
`;

const Container = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: 10px;
  min-height: 56px;
  padding: 8px 10px 8px 0;
`;

function describeStatus(match: Match, { key, finalTotal, leftAt }: Participant): string {
  const total =
    finalTotal === null ? translate('matches.result.noScore') : formatNumber(finalTotal);
  const lastRoundNumber = getLastRoundNumber(match, key);
  const startingTotal = getStartingTotal(match, key);
  if (leftAt !== undefined) {
    return joinDetails(
      total,
      lastRoundNumber > 0 && countNamedRounds(match) > 0
        ? translate('matches.edit.leftAfter', { number: lastRoundNumber })
        : translate('matches.result.left'),
    );
  }
  if (startingTotal === getInitialTotal(match.ruleSnapshot)) return total;
  const values = { total: formatNumber(startingTotal) };
  return lastRoundNumber === 0 && match.status === 'active'
    ? translate('matches.edit.joinsWith', values)
    : joinDetails(total, translate('matches.edit.startedWith', values));
}

function describeDealer({ members }: Profile, { memberIndex }: DealerPosition): string | undefined {
  const member = members[memberIndex % members.length];
  if (!member) return undefined;
  return members.length > 1
    ? translate('matches.edit.memberDeals', { name: member.name })
    : translate('matches.edit.deals');
}

interface ParticipantRowProps {
  match: Match;
  participant: Participant;
  profile: Profile;
  dealer: DealerPosition | undefined;
  onPress: () => void;
}

export function ParticipantRow({
  match,
  participant,
  profile,
  dealer,
  onPress,
}: ParticipantRowProps): ReactElement {
  const { name, members } = profile;
  const hasLeft = participant.leftAt !== undefined;
  const details = joinDetails(describeStatus(match, participant), describeMembers(profile));
  const dealerLabel = dealer?.seat === participant.seat && describeDealer(profile, dealer);

  return (
    <Container
      aria-label={[name, details, dealerLabel].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <View style={{ opacity: hasLeft ? 0.5 : 1 }}>
        <AvatarStack members={members} size={30} maxCount={2} />
      </View>
      <Summary $gap={4}>
        <TextColumn>
          <AppText variant="label" color={hasLeft ? 'textMuted' : 'textPrimary'}>
            {name}
          </AppText>
          <AppText variant="small" color={hasLeft ? 'textMuted' : 'textSecondary'}>
            {details}
          </AppText>
        </TextColumn>
        {!!dealerLabel && <Badge label={dealerLabel} />}
      </Summary>
      <Icon name="dots-vertical" />
    </Container>
  );
}
