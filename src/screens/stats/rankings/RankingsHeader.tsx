import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Column, Fill, Row } from '../../../components/layout';
import { SegmentedControl, type SegmentOption } from '../../../components/SegmentedControl';
import type { RankingRow } from '../../../domain/statistics/rankings';
import { translate } from '../../../translations/translate';
import type { StatsSelection } from '../selection';
import { Podium } from './Podium';

function listOrderOptions(): SegmentOption<'wins' | 'rating'>[] {
  return [
    { value: 'wins', label: translate('stats.rankings.byWins') },
    { value: 'rating', label: translate('stats.rankings.byRating') },
  ];
}

interface RankingsHeaderProps {
  rows: readonly RankingRow[];
  order: StatsSelection['order'];
  onChangeOrder: (order: StatsSelection['order']) => void;
  onShare: () => void;
}

export function RankingsHeader({
  rows,
  order,
  onChangeOrder,
  onShare,
}: RankingsHeaderProps): ReactElement {
  return (
    <Column $gap={12}>
      {rows.some(({ winCount }) => winCount > 0) && <Podium rows={rows} />}
      <Column>
        <Row>
          <Fill>
            <SegmentedControl options={listOrderOptions()} value={order} onChange={onChangeOrder} />
          </Fill>
          <IconButton
            icon="image-outline"
            accessibilityLabel={translate('stats.rankings.share')}
            onPress={onShare}
          />
        </Row>
        <AppText variant="small" color="textSecondary" align="center">
          {translate(`stats.rankings.explanation.${order}`)}
        </AppText>
      </Column>
    </Column>
  );
}
