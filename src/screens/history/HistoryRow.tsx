import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { GameCoverTile } from '../../components/covers/GameCover';
import { Icon } from '../../components/Icon';
import { ColorDot, Fill, Row, WrappingRow } from '../../components/layout';
import { Touchable } from '../../components/Touchable';
import { collapseWhitespace } from '../../domain/names';
import { formatNameList, formatWeekdayAndDate } from '../../formatters/format';
import { getGameTitle } from '../../formatters/gameTitle';
import { describeMatch } from '../../formatters/matchText';
import { describeLineup, getTranslatedProfiles } from '../../formatters/profileText';
import type { MatchRowProps } from '../../list-items/MatchRow';
import { translate } from '../../translations/translate';

const MAX_NAME_COUNT = 6;

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: flex-start;
  gap: 12px;
  padding: 12px 14px;
`;

const Details = styled(Fill)`
  gap: 3px;
`;

const Names = styled(WrappingRow)`
  row-gap: 0px;
  column-gap: 10px;
`;

const Name = styled(Row)`
  max-width: 100%;
`;

const Note = styled(Row)`
  align-self: flex-start;
  max-width: 100%;
  margin-top: 3px;
  padding: 4px 8px;
  border-radius: 8px;
  background-color: ${({ theme }) => theme.colors.surfaceMuted};
`;

/** A match under the heading of its month. Unlike `MatchRow`, it names the participants. */
export function HistoryRow({
  match,
  game,
  roster,
  onPress,
}: Omit<MatchRowProps, 'now'>): ReactElement {
  const profiles = getTranslatedProfiles(roster, match);
  const visibleProfiles =
    profiles.length > MAX_NAME_COUNT ? profiles.slice(0, MAX_NAME_COUNT - 1) : profiles;
  const hiddenCount = profiles.length - visibleProfiles.length;
  const title = getGameTitle(game);
  const result = describeMatch(match, profiles);
  const day = formatWeekdayAndDate(match.startedAt);
  const names = formatNameList(profiles.map(describeLineup));
  const note = collapseWhitespace(match.notes);
  const label = [title, result, day, names, note && translate('history.note', { note })];
  return (
    <Container aria-label={label.filter(Boolean).join(', ')} onPress={() => onPress()}>
      <GameCoverTile game={game} />
      <Details>
        <Row>
          <Fill>
            <AppText variant="label" numberOfLines={2}>
              {title}
            </AppText>
          </Fill>
          <AppText variant="small" color="textMuted" maxFontSizeMultiplier={1.3} isNumeric>
            {day}
          </AppText>
        </Row>
        {match.status === 'abandoned' ? (
          <Row>
            <Badge tone="neutral" label={result} />
          </Row>
        ) : (
          <AppText variant="small">{result}</AppText>
        )}
        <Names>
          {visibleProfiles.map((profile, seat) => (
            <Name key={seat} $gap={4}>
              <ColorDot $color={profile.color} />
              <AppText variant="small" color="textSecondary" numberOfLines={2}>
                {describeLineup(profile)}
              </AppText>
            </Name>
          ))}
          {hiddenCount > 0 && (
            <AppText variant="small" color="textSecondary">
              {translate('history.moreNames', { count: hiddenCount })}
            </AppText>
          )}
        </Names>
        {note !== '' && (
          <Note $gap={6}>
            <Icon name="note-text-outline" size={16} />
            <AppText variant="small" color="textSecondary" numberOfLines={2}>
              {note}
            </AppText>
          </Note>
        )}
      </Details>
    </Container>
  );
}
