import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { getGameIcon } from '../../components/gameIcons';
import { IconTile } from '../../components/IconTile';
import { ColorDot, Fill, Row, WrappingRow } from '../../components/layout';
import { Touchable } from '../../components/Touchable';
import { getMatchProfiles } from '../../domain/roster/profiles';
import { formatNameList } from '../../formatters/format';
import { describeMatch } from '../../formatters/matchText';
import { translate } from '../../translations/translate';
import type { MatchRowProps } from '../../list-items/MatchRow';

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

/** A match under the heading of its month. Unlike `MatchRow`, it names the participants. */
export function HistoryRow({
  match,
  game,
  roster,
  onPress,
}: Omit<MatchRowProps, 'now'>): ReactElement {
  const profiles = getMatchProfiles(roster, match);
  const visibleProfiles =
    profiles.length > MAX_NAME_COUNT ? profiles.slice(0, MAX_NAME_COUNT - 1) : profiles;
  const hiddenCount = profiles.length - visibleProfiles.length;
  const title = game?.name ?? translate('matches.unknownGame');
  const result = describeMatch(match, profiles);
  const day = dayjs(match.startedAt).format('ddd D MMM');
  const names = formatNameList(profiles.map(({ name }) => name));
  return (
    <Container aria-label={`${title}, ${result}, ${day}, ${names}`} onPress={() => onPress()}>
      <IconTile name={getGameIcon(game)} />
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
          {visibleProfiles.map(({ name, color }, seat) => (
            <Name key={seat} $gap={4}>
              <ColorDot $color={color} />
              <AppText variant="small" color="textSecondary" numberOfLines={1}>
                {name}
              </AppText>
            </Name>
          ))}
          {hiddenCount > 0 && (
            <AppText variant="small" color="textSecondary">
              {translate('history.moreNames', { count: hiddenCount })}
            </AppText>
          )}
        </Names>
      </Details>
    </Container>
  );
}
