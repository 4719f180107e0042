import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Column, Fill, Row } from '../../../components/layout';
import { ScrollContent } from '../../../components/ScrollContent';
import { Section, SectionHeader } from '../../../components/Section';
import { isPlayable } from '../../../domain/championship/fixtures';
import { updateDecisions } from '../../../store/championships/championshipThunks';
import { useAppDispatch } from '../../../store/hooks';
import { describeGroup, describeStage } from '../../../formatters/championshipText';
import { joinDetails } from '../../../formatters/format';
import {
  describeSeriesPoints,
  describeTies,
  LEAGUE_COLUMNS,
  SERIES_COLUMNS,
} from '../../../formatters/standingsText';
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
      {progress.series && (
        <StandingsTable
          view={view}
          columns={SERIES_COLUMNS}
          rows={progress.series.rows}
          highlightedRank={1}
          notes={[describeSeriesPoints(championship)]}
        />
      )}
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
      {progress.league?.tables.map((table) => (
        <Column key={table.groupIndex} $gap={0}>
          {qualifierCount !== null && (
            <Row>
              <Fill>
                <SectionHeader
                  title={describeGroup(table.groupIndex) || translate('championships.onlyGroup')}
                />
              </Fill>
              <AppText variant="small" color="textSecondary" maxFontSizeMultiplier={1.4}>
                {translate('championships.table.qualifying', { count: qualifierCount })}
              </AppText>
            </Row>
          )}
          <StandingsTable
            view={view}
            columns={LEAGUE_COLUMNS}
            rows={table.rows}
            highlightedRank={qualifierCount ?? 1}
            notes={describeTies(championship, table, roster)}
          />
        </Column>
      ))}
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
