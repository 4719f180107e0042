import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Column, Fill, Row } from '../../../components/layout';
import { ListCard } from '../../../components/ListCard';
import { SegmentedControl, type SegmentOption } from '../../../components/SegmentedControl';
import type { RankingRow } from '../../../domain/statistics/rankings';
import { translate } from '../../../translations/translate';
import type { StatsSelection } from '../selection';
import { useCollapsedRows } from '../useCollapsedRows';
import { RankingsPodium } from './RankingsPodium';
import { RankingListRow } from './RankingListRow';

const INITIAL_ROW_COUNT = 10;

function listOrderOptions(): SegmentOption<'wins' | 'rating'>[] {
  return [
    { value: 'wins', label: translate('stats.rankings.byWins') },
    { value: 'rating', label: translate('stats.rankings.byRating') },
  ];
}

interface RankingsProps {
  rows: readonly RankingRow[];
  order: StatsSelection['order'];
  onChangeOrder: (order: StatsSelection['order']) => void;
  onShare: () => void;
  onOpenOverview: (competitorId: string) => void;
}

export function Rankings({
  rows,
  order,
  onChangeOrder,
  onShare,
  onOpenOverview,
}: RankingsProps): ReactElement {
  const [visibleRows, showMoreButton] = useCollapsedRows(
    rows,
    translate('stats.rankings.title'),
    INITIAL_ROW_COUNT,
  );
  return (
    <Column $gap={12}>
      {rows.some(({ winCount }) => winCount > 0) && <RankingsPodium rows={rows} />}
      <Column>
        <Row>
          <Fill>
            <SegmentedControl options={listOrderOptions()} value={order} onChange={onChangeOrder} />
          </Fill>
          <IconButton
            icon="share-variant-outline"
            accessibilityLabel={translate('stats.rankings.share')}
            onPress={onShare}
          />
        </Row>
        <AppText variant="small" color="textSecondary" align="center">
          {translate(`stats.rankings.explanation.${order}`)}
        </AppText>
      </Column>
      <ListCard>
        {visibleRows.map((row) => (
          <RankingListRow key={row.id} row={row} onPress={() => onOpenOverview(row.id)} />
        ))}
      </ListCard>
      {showMoreButton}
    </Column>
  );
}
