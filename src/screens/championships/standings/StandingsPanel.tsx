import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Column, Fill, Row } from '../../../components/layout';
import { ScrollContent } from '../../../components/ScrollContent';
import { Section, SectionHeader } from '../../../components/Section';
import { isPlayable } from '../../../domain/championship/fixtures';
import { updateDecisions } from '../../../store/championships/championshipThunks';
import { useAppDispatch } from '../../../store/hooks';
import { describeStage } from '../../../formatters/championshipText';
import { joinDetails } from '../../../formatters/format';
import { listStandingsSections } from '../../../formatters/standingsSections';
import { translate } from '../../../translations/translate';
import { useSyncRefreshControl } from '../../../containers/sync/useSyncRefreshControl';
import { FixtureCard } from '../fixtures/FixtureCard';
import type { PanelProps } from '../panelProps';
import { SeriesMatchCard } from '../series/SeriesMatchCard';
import { StandingsTable } from './StandingsTable';

const MAX_UP_NEXT_COUNT = 4;

export function StandingsPanel({ view, header, actions }: PanelProps): ReactElement {
  const { championship, progress, roster } = view;
  const { format, decisions } = championship;
  const dispatch = useAppDispatch();
  const refreshControl = useSyncRefreshControl();
  const qualifierCount = format.kind === 'groups_knockout' ? format.qualifiersPerGroup : null;
  const nextRound = progress.rounds.find(({ fixtures }) => fixtures.some(isPlayable));

  return (
    <ScrollContent refreshControl={refreshControl}>
      {header}
      {listStandingsSections(view).map((section) => (
        <Column key={section.title} $gap={0}>
          {qualifierCount !== null && (
            <Row>
              <Fill>
                <SectionHeader title={section.title} />
              </Fill>
              <AppText variant="small" color="textSecondary" maxFontSizeMultiplier={1.4}>
                {translate('championships.table.qualifying', { count: qualifierCount })}
              </AppText>
            </Row>
          )}
          <StandingsTable view={view} section={section} />
        </Column>
      ))}
      {progress.series?.activeMatches.map((match) => (
        <SeriesMatchCard key={match.id} view={view} match={match} />
      ))}
      {progress.series && progress.finishedCount > 0 && !decisions.isSeriesEnded && (
        <Button
          variant="secondary"
          icon="flag-checkered"
          label={translate('championships.series.end')}
          onPress={() => dispatch(updateDecisions(championship.id, { isSeriesEnded: true }))}
        />
      )}
      {nextRound && (
        <Section
          title={joinDetails(
            translate('championships.fixture.upNext'),
            describeStage(nextRound.stage),
          )}
        >
          {nextRound.fixtures
            .filter(isPlayable)
            .slice(0, MAX_UP_NEXT_COUNT)
            .map((fixture) => (
              <FixtureCard key={fixture.id} fixture={fixture} roster={roster} actions={actions} />
            ))}
        </Section>
      )}
    </ScrollContent>
  );
}
