import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { EmptyState } from '../../../components/EmptyState';
import { Fill, PaddedCard, Row } from '../../../components/layout';
import { ScrollContent } from '../../../components/ScrollContent';
import { Touchable } from '../../../components/Touchable';
import type { Match } from '../../../domain/records/match';
import { getMatchProfiles } from '../../../domain/roster/profiles';
import { RankedParticipants } from '../../../list-items/RankedParticipants';
import { useAppNavigation } from '../../../navigation/routes';
import { formatRelativeDay, joinDetails } from '../../../translations/format';
import { describeMatch } from '../../../translations/matchText';
import { translate } from '../../../translations/translate';
import { useNow } from '../../shared/useNow';
import { PanelList } from '../PanelList';
import type { PanelProps } from '../panelProps';

export function SeriesMatchesPanel({
  view: { progress, roster },
  header,
}: PanelProps): ReactElement {
  const navigation = useAppNavigation();
  const now = useNow();
  const matches = progress.series?.matches ?? [];

  function renderMatch(match: Match, index: number): ReactElement {
    const profiles = getMatchProfiles(roster, match);
    const isActive = match.status === 'active';
    const title = translate('championships.series.matchNumber', { number: matches.length - index });
    const subtitle = joinDetails(
      describeMatch(match, profiles),
      formatRelativeDay(match.startedAt, now),
    );
    return (
      <Touchable
        aria-label={`${title}, ${subtitle}`}
        onPress={() =>
          navigation.navigate(isActive ? 'LiveMatch' : 'MatchDetail', { matchId: match.id })
        }
      >
        <PaddedCard>
          <Row>
            <Fill>
              <AppText variant="heading" weight="semibold">
                {title}
              </AppText>
              <AppText variant="small" color="textSecondary">
                {subtitle}
              </AppText>
            </Fill>
            {isActive && <Badge label={translate('championships.fixture.inPlay')} />}
          </Row>
          <RankedParticipants match={match} profiles={profiles} />
        </PaddedCard>
      </Touchable>
    );
  }

  if (matches.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon="scoreboard-outline"
          title={translate('championships.series.emptyTitle')}
          message={translate('championships.series.emptyMessage')}
        />
      </ScrollContent>
    );
  }
  return (
    <PanelList
      header={header}
      data={matches}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => renderMatch(item, index)}
    />
  );
}
