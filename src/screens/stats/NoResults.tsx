import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { isCompetitor } from '../../domain/records/match';
import { translate } from '../../translations/translate';
import { CLEARED_FILTERS, hasFilter, type ChangeSelection } from './selection';
import type { Stats } from './useStats';

interface NoResultsProps {
  stats: Stats;
  onChange: ChangeSelection;
}

export function NoResults({
  stats: { selection, profile, countedMatches },
  onChange,
}: NoResultsProps): ReactElement {
  const hasOtherRankings =
    selection.view === 'rankings' &&
    countedMatches.some(
      ({ mode, participants }) => mode !== selection.mode && participants.some(isCompetitor),
    );
  if (hasOtherRankings) {
    const isTeams = selection.mode === 'teams';
    return (
      <EmptyState
        icon="podium"
        title={translate(
          isTeams ? 'stats.noResults.onlyIndividualTitle' : 'stats.noResults.onlyTeamsTitle',
        )}
        message={translate('stats.noResults.otherRanking')}
      >
        <Button
          label={translate(
            isTeams ? 'stats.noResults.showIndividual' : 'stats.noResults.showTeams',
          )}
          onPress={() => onChange({ mode: isTeams ? 'individual' : 'teams' })}
        />
      </EmptyState>
    );
  }
  const hasAdHocPairs = countedMatches.some(({ participants }) =>
    participants.some(({ memberIds }) => memberIds.length > 0),
  );
  if (selection.view === 'rankings' && hasAdHocPairs) {
    return (
      <EmptyState
        icon="podium"
        title={translate('stats.noResults.onlyTeamsTitle')}
        message={translate('stats.noResults.onlyPairsMessage')}
      >
        <Button
          label={translate('stats.rankings.includeTeams')}
          onPress={() => onChange({ mode: 'individual', includesTeamMatches: true })}
        />
      </EmptyState>
    );
  }
  if (hasFilter(selection)) {
    return (
      <EmptyState
        icon="filter-remove-outline"
        title={translate('stats.noResults.title')}
        message={translate('stats.noResults.message')}
      >
        <Button
          variant="secondary"
          label={translate('stats.noResults.clear')}
          onPress={() => onChange(CLEARED_FILTERS)}
        />
      </EmptyState>
    );
  }
  if (selection.view === 'rankings') {
    return (
      <EmptyState
        icon="podium"
        title={translate(`stats.noResults.${selection.mode}`)}
        message={translate('stats.noResults.modeMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon="chart-line"
      title={translate('stats.noResults.competitorTitle')}
      message={translate('stats.noResults.competitorMessage', { name: profile.name })}
    />
  );
}
