import type { ReactElement } from 'react';
import { AvatarStack } from '../components/Avatar';
import { Badge } from '../components/Badge';
import { getGameIcon } from '../components/gameIcons';
import { IconTile } from '../components/IconTile';
import { ListRow } from '../components/ListRow';
import type { PlayableGame } from '../domain/games/templates';
import type { Match } from '../domain/records/match';
import { getMatchProfiles } from '../domain/roster/profiles';
import type { Roster } from '../domain/roster/roster';
import { formatNameList, formatRelativeDay, joinDetails } from '../translations/format';
import { describeMatch } from '../translations/matchText';
import { translate } from '../translations/translate';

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
  const isAbandoned = match.status === 'abandoned';
  const avatars = match.mode === 'teams' ? profiles.flatMap(({ members }) => members) : profiles;
  return (
    <ListRow
      title={title}
      subtitle={joinDetails(isAbandoned ? names : result, day)}
      accessibilityLabel={[title, result, day, names].join(', ')}
      leading={<IconTile name={getGameIcon(game)} />}
      trailing={
        isAbandoned ? (
          <Badge tone="neutral" label={result} />
        ) : (
          <AvatarStack members={avatars} size={24} />
        )
      }
      onPress={onPress}
    />
  );
}
