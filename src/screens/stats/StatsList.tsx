import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import styled from 'styled-components/native';
import { Column } from '../../components/layout';
import { ListCardSegment } from '../../components/ListCard';
import { CONTENT_PADDING } from '../../components/ScrollContent';
import { SegmentedControl, type SegmentOption } from '../../components/SegmentedControl';
import type { RankingRow } from '../../domain/statistics/rankings';
import { useAppNavigation } from '../../navigation/routes';
import { describeFilters } from '../../reports/stats/statsReport';
import { translate } from '../../translations/translate';
import { useSyncRefreshControl } from '../../containers/sync/useSyncRefreshControl';
import { NoResults } from './NoResults';
import { OverviewCards } from './overview/OverviewCards';
import { RankingListRow } from './rankings/RankingListRow';
import { RankingsHeader } from './rankings/RankingsHeader';
import { chooseCompetitor, type ChangeSelection } from './selection';
import { StatsFilters } from './StatsFilters';
import type { Stats } from './useStats';
import { YearInReviewRow } from './YearInReviewRow';

function listViewOptions(): SegmentOption<'overview' | 'rankings'>[] {
  return [
    { value: 'overview', label: translate('stats.overview') },
    { value: 'rankings', label: translate('stats.rankings.title') },
  ];
}

const CONTENT_STYLE = { ...CONTENT_PADDING, flexGrow: 1 };

const ListHeader = styled(Column)`
  padding-bottom: 12px;
`;

interface StatsListProps {
  stats: Stats;
  onChange: ChangeSelection;
}

/** One list holds both views, so that the controls stay mounted and the rankings are virtualized. */
export function StatsList({ stats, onChange }: StatsListProps): ReactElement {
  const { selection, rankings, hasOverview, source } = stats;
  const { view, competitorId } = selection;
  const navigation = useAppNavigation();
  const listRef = useRef<FlatList<RankingRow>>(null);
  const refreshControl = useSyncRefreshControl();
  const rows = view === 'rankings' ? rankings : [];
  const showsOverview = view === 'overview' && hasOverview;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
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
    onChange({ view: 'overview', ...chooseCompetitor(source.roster, id) });
  }

  return (
    <FlatList
      ref={listRef}
      data={rows}
      // The header fills most of the first screen.
      initialNumToRender={5}
      windowSize={2}
      contentContainerStyle={CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      ListHeaderComponent={
        <ListHeader $gap={12}>
          <SegmentedControl
            options={listViewOptions()}
            value={view}
            onChange={(value) => onChange({ view: value })}
          />
          <StatsFilters key={view} stats={stats} onChange={onChange} />
          {showsOverview && (
            <OverviewCards
              key={competitorId}
              stats={stats}
              onSelectGame={(gameId) => onChange({ gameId })}
              onOpenOverview={openOverview}
            />
          )}
          {rows.length > 0 && (
            <RankingsHeader
              rows={rows}
              order={selection.order}
              onChangeOrder={(order) => onChange({ order })}
              onShare={shareRankings}
            />
          )}
        </ListHeader>
      }
      ListFooterComponent={showsOverview ? <YearInReviewRow stats={stats} /> : undefined}
      ListEmptyComponent={
        showsOverview ? undefined : <NoResults stats={stats} onChange={onChange} />
      }
      renderItem={({ item, index }) => (
        <ListCardSegment $isFirst={index === 0} $isLast={index === rows.length - 1}>
          <RankingListRow row={item} onPress={() => openOverview(item.id)} />
        </ListCardSegment>
      )}
    />
  );
}
