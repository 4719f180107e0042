import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../components/AppText';
import { AvatarStack } from '../components/Avatar';
import { getGameIcon } from '../components/gameIcons';
import { IconTile } from '../components/IconTile';
import { ListRow } from '../components/ListRow';
import type { PlayableGame } from '../domain/games/templates';
import type { Match } from '../domain/records/match';
import { getMatchProfiles } from '../domain/roster/profiles';
import type { Roster } from '../domain/roster/roster';
import { formatNameList, formatRelativeDay } from '../formatters/format';
import { describeMatch } from '../formatters/matchText';
import { translate } from '../translations/translate';

const Details = styled.View`
  align-items: flex-end;
  gap: 2px;
`;

export interface MatchRowProps {
  match: Match;
  game: PlayableGame | undefined;
  roster: Roster;
  now: number;
  onPress: () => void;
}

export function MatchRow({ match, game, roster, now, onPress }: MatchRowProps): ReactElement {
  const profiles = getMatchProfiles(roster, match);
  const title = game?.name ?? translate('matches.unknownGame');
  const result = describeMatch(match, profiles);
  const names = formatNameList(profiles.map(({ name }) => name));
  const day = formatRelativeDay(match.startedAt, now);
  const avatars = match.mode === 'teams' ? profiles.flatMap(({ members }) => members) : profiles;
  return (
    <ListRow
      title={title}
      subtitle={result}
      accessibilityLabel={[title, result, day, names].join(', ')}
      leading={<IconTile name={getGameIcon(game)} />}
      trailing={
        <Details>
          <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
            {day}
          </AppText>
          <AvatarStack members={avatars} size={22} />
        </Details>
      }
      onPress={onPress}
    />
  );
}
