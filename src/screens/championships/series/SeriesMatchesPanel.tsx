import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { ScrollContent } from '../../../components/ScrollContent';
import { translate } from '../../../translations/translate';
import { PanelList } from '../PanelList';
import type { PanelProps } from '../panelProps';
import { SeriesMatchCard } from './SeriesMatchCard';

export function SeriesMatchesPanel({ view, header }: PanelProps): ReactElement {
  const matches = view.progress.series?.matches ?? [];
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
      renderItem={({ item }) => <SeriesMatchCard view={view} match={item} />}
    />
  );
}
