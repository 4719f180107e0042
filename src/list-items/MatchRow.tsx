import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../components/AppText';
import { AvatarStack } from '../components/Avatar';
import { GameCoverTile } from '../components/covers/GameCover';
import { ListRow } from '../components/ListRow';
import type { PlayableGame } from '../domain/games/templates';
import type { Match } from '../domain/records/match';
import type { Roster } from '../domain/roster/roster';
import { formatNameList, formatRelativeDay } from '../formatters/format';
import { getGameTitle } from '../formatters/gameTitle';
import { describeMatch } from '../formatters/matchText';
import { describeLineup, getTranslatedProfiles } from '../formatters/profileText';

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
  const profiles = getTranslatedProfiles(roster, match);
  const title = getGameTitle(game);
  const result = describeMatch(match, profiles);
  const names = formatNameList(profiles.map(describeLineup));
  const day = formatRelativeDay(match.startedAt, now);
  const avatars = profiles.flatMap(({ members }) => members);
  return (
    <ListRow
      title={title}
      subtitle={result}
      accessibilityLabel={[title, result, day, names].join(', ')}
      leading={<GameCoverTile game={game} />}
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
