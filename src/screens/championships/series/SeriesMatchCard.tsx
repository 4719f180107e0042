import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Column, Fill, PaddedCard, Row } from '../../../components/layout';
import { Touchable } from '../../../components/Touchable';
import { isUnscored } from '../../../domain/championship/fixtures';
import type { ChampionshipView } from '../../../domain/championship/progress';
import type { Match } from '../../../domain/records/match';
import { RankedParticipants } from '../../../list-items/RankedParticipants';
import { useAppNavigation } from '../../../navigation/routes';
import { cancelFixtureMatches } from '../../../store/championships/fixtureThunks';
import { useAppDispatch } from '../../../store/hooks';
import { formatRelativeDay, joinDetails } from '../../../formatters/format';
import { describeMatch } from '../../../formatters/matchText';
import { getTranslatedProfiles } from '../../../formatters/profileText';
import { translate } from '../../../translations/translate';
import { useNow } from '../../../containers/useNow';

interface SeriesMatchCardProps {
  view: ChampionshipView;
  match: Match;
}

export function SeriesMatchCard({
  view: { progress, roster },
  match,
}: SeriesMatchCardProps): ReactElement {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const now = useNow();
  const matches = progress.series?.matches ?? [];
  const profiles = getTranslatedProfiles(roster, match);
  const isActive = match.status === 'active';
  const title = translate('championships.series.matchNumber', {
    number: matches.length - matches.indexOf(match),
  });
  const subtitle = joinDetails(
    describeMatch(match, profiles),
    formatRelativeDay(match.startedAt, now),
  );
  const card = (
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
  if (!isUnscored(match)) return card;
  return (
    <Column $gap={0}>
      {card}
      <Button
        variant="link"
        label={translate('championships.fixture.cancel')}
        onPress={() => dispatch(cancelFixtureMatches({ matches: [match] }))}
      />
    </Column>
  );
}
