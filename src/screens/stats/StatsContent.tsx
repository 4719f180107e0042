import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { CONTENT_PADDING } from '../../components/ScrollContent';
import { SegmentedControl, type SegmentOption } from '../../components/SegmentedControl';
import { useSyncRefreshControl } from '../../containers/sync/useSyncRefreshControl';
import { useAppNavigation } from '../../navigation/routes';
import { describeFilters } from '../../reports/stats/statsReport';
import { translate } from '../../translations/translate';
import { NoResults } from './NoResults';
import { OverviewCards } from './overview/OverviewCards';
import { Rankings } from './rankings/Rankings';
import { getCompetitorSelection, type ChangeSelection } from './selection';
import { StatsFilters } from './StatsFilters';
import type { Stats } from './useStats';
import { YearInReviewRow } from './YearInReviewRow';

function listViewOptions(): SegmentOption<'overview' | 'rankings'>[] {
  return [
    { value: 'overview', label: translate('stats.overview') },
    { value: 'rankings', label: translate('stats.rankings.title') },
  ];
}

const CONTENT_STYLE = { ...CONTENT_PADDING, flexGrow: 1, gap: 12 };

interface StatsContentProps {
  stats: Stats;
  onChange: ChangeSelection;
}

export function StatsContent({ stats, onChange }: StatsContentProps): ReactElement {
  const { selection, rankings, hasOverview, source } = stats;
  const { view, competitorId } = selection;
  const navigation = useAppNavigation();
  const scrollRef = useRef<ScrollView>(null);
  const refreshControl = useSyncRefreshControl();
  const showsRankings = view === 'rankings' && rankings.length > 0;
  const showsOverview = view === 'overview' && hasOverview;

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [view, competitorId, selection.gameId]);

  function shareRankings(): void {
    navigation.navigate('Share', {
      kind: 'rankings',
      rows: rankings,
      gameId: selection.gameId,
      filters: describeFilters(stats),
    });
  }

  function openOverview(id: string): void {
    onChange({ view: 'overview', ...getCompetitorSelection(source.roster, id) });
  }

  return (
    <ScrollView
      ref={scrollRef}
      contentContainerStyle={CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    >
      <SegmentedControl
        options={listViewOptions()}
        value={view}
        onChange={(value) => onChange({ view: value })}
      />
      <StatsFilters stats={stats} onChange={onChange} />
      {showsOverview && (
        <>
          <OverviewCards
            key={competitorId}
            stats={stats}
            onSelectGame={(gameId) => onChange({ gameId })}
            onOpenOverview={openOverview}
          />
          <YearInReviewRow stats={stats} />
        </>
      )}
      {showsRankings && (
        <Rankings
          rows={rankings}
          order={selection.order}
          onChangeOrder={(order) => onChange({ order })}
          onShare={shareRankings}
          onOpenOverview={openOverview}
        />
      )}
      {!showsOverview && !showsRankings && <NoResults stats={stats} onChange={onChange} />}
    </ScrollView>
  );
}
