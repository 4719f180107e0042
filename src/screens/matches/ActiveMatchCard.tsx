import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { AvatarStack } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { getGameIcon } from '../../components/gameIcons';
import { IconTile } from '../../components/IconTile';
import { Column, Fill, PaddedCard, Row } from '../../components/layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Touchable } from '../../components/Touchable';
import { getProgressFraction } from '../../domain/match/progress';
import { getMatchRanks } from '../../domain/match/results';
import { getPlayedRounds } from '../../domain/records/match';
import { getMatchProfiles } from '../../domain/roster/profiles';
import { formatNumber, formatRelativeDay, joinDetails } from '../../formatters/format';
import { describeMatch } from '../../formatters/matchText';
import { translate } from '../../translations/translate';
import type { MatchRowProps } from '../../list-items/MatchRow';

const MAX_ROW_COUNT = 4;

const Total = styled(AppText)`
  min-width: 48px;
`;

export function ActiveMatchCard({
  match,
  game,
  roster,
  now,
  onPress,
}: MatchRowProps): ReactElement {
  const profiles = getMatchProfiles(roster, match);
  const ranks = getMatchRanks(match);
  const title = game?.name ?? translate('matches.unknownGame');
  const subtitle = joinDetails(
    describeMatch(match, profiles),
    formatRelativeDay(match.startedAt, now),
  );
  const roundLabel = translate('matches.roundNumber', {
    number: getPlayedRounds(match).length + 1,
  });
  const rows = profiles
    .map((profile, seat) => ({ profile, seat, rank: ranks[seat] ?? 0 }))
    .sort((first, second) => first.rank - second.rank);
  const hiddenProfiles = rows.slice(MAX_ROW_COUNT).map(({ profile }) => profile);

  return (
    <Touchable aria-label={[title, subtitle, roundLabel].join(', ')} onPress={() => onPress()}>
      <PaddedCard>
        <Row $gap={12}>
          <IconTile name={getGameIcon(game)} />
          <Fill>
            <AppText variant="heading" weight="semibold" numberOfLines={2}>
              {title}
            </AppText>
            <AppText variant="small" color="textSecondary">
              {subtitle}
            </AppText>
          </Fill>
          <Badge label={roundLabel} />
        </Row>
        {rows.slice(0, MAX_ROW_COUNT).map(({ profile, seat }) => {
          const fraction = getProgressFraction(match, seat);
          return (
            <Row key={seat}>
              <AvatarStack members={profile.members} size={28} maxCount={3} />
              <Fill>
                <Column $gap={4}>
                  <AppText variant="label" numberOfLines={1}>
                    {profile.name}
                  </AppText>
                  {fraction !== null && <ProgressBar fraction={fraction} color={profile.color} />}
                </Column>
              </Fill>
              <Total variant="display" align="right" isNumeric maxFontSizeMultiplier={1.3}>
                {formatNumber(match.participants[seat]?.finalTotal ?? 0)}
              </Total>
            </Row>
          );
        })}
        {hiddenProfiles.length > 0 && (
          <Row>
            <AvatarStack members={hiddenProfiles} size={20} />
            <AppText variant="small" color="textSecondary" numberOfLines={1}>
              {hiddenProfiles.map(({ name }) => name).join(', ')}
            </AppText>
          </Row>
        )}
      </PaddedCard>
    </Touchable>
  );
}
