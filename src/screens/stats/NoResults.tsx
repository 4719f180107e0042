import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { translate } from '../../translations/translate';
import { CLEARED_FILTERS, hasFilter, type ChangeSelection } from './selection';
import type { Stats } from './useStats';

interface NoResultsProps {
  stats: Stats;
  onChange: ChangeSelection;
}

export function NoResults({
  stats: { selection, profile },
  onChange,
}: NoResultsProps): ReactElement {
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
