import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/layout';
import { SegmentedControl } from '../../../components/SegmentedControl';
import type { RankingRow } from '../../../domain/statistics/rankings';
import { translate } from '../../../translations/translate';
import type { StatsSelection } from '../selection';
import { Podium } from './Podium';

const ORDER_OPTIONS = [
  { value: 'wins', label: translate('stats.rankings.byWins') },
  { value: 'rating', label: translate('stats.rankings.byRating') },
] as const;

interface RankingsHeaderProps {
  rows: readonly RankingRow[];
  order: StatsSelection['order'];
  onChangeOrder: (order: StatsSelection['order']) => void;
}

export function RankingsHeader({ rows, order, onChangeOrder }: RankingsHeaderProps): ReactElement {
  return (
    <Column $gap={12}>
      {rows.some(({ winCount }) => winCount > 0) && <Podium rows={rows} />}
      <Column>
        <SegmentedControl options={ORDER_OPTIONS} value={order} onChange={onChangeOrder} />
        <AppText variant="small" color="textSecondary" align="center">
          {translate(`stats.rankings.explanation.${order}`)}
        </AppText>
      </Column>
    </Column>
  );
}
