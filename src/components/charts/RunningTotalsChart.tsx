import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { findNearestPoint, type Position } from '../../domain/charts/lineChart';
import { computeRunningTotals } from '../../domain/charts/runningTotals';
import { getPlayedRounds, type Match } from '../../domain/records/match';
import type { Profile } from '../../domain/roster/profiles';
import { formatNumber } from '../../formatters/format';
import { translate } from '../../translations/translate';
import { AppText } from '../AppText';
import { Column, PaddedCard, WrappingRow } from '../layout';
import { TappableChart } from './ChartSvg';
import { getLineColor } from './drawing';
import { LegendItem } from './LegendItem';
import { drawRunningTotals, layOutRunningTotals } from './runningTotalsDrawing';
import { useChartSize } from './useChartSize';

const Legend = styled(WrappingRow)`
  margin: 0 -8px -8px;
`;

// Two columns, unless an item needs more than half of the width.
const LegendCell = styled.View`
  min-width: 50%;
  max-width: 100%;
`;

interface RunningTotalsChartProps {
  match: Match;
  /** One per seat. */
  profiles: readonly Profile[];
}

/** A card with each participant's total over the rounds. A tap shows the totals after that round. */
export function RunningTotalsChart({ match, profiles }: RunningTotalsChartProps): ReactElement {
  const theme = useTheme();
  const { width, fontSize, onLayout } = useChartSize();
  const [tappedRoundNumber, setTappedRoundNumber] = useState(Infinity);
  const [highlightedSeat, setHighlightedSeat] = useState<number | null>(null);
  const layout = useMemo(
    () => layOutRunningTotals(computeRunningTotals(match), width, fontSize),
    [match, width, fontSize],
  );
  const roundCount = getPlayedRounds(match).length;
  const roundNumber = Math.min(tappedRoundNumber, roundCount);
  const formatTotal = (seat: number, index: number): string =>
    formatNumber(layout.series[seat]?.[index]?.value ?? null);

  function selectRound({ x }: Position): void {
    const roundPositions = (layout.series[0] ?? []).map((point) => ({ ...point, y: 0 }));
    setTappedRoundNumber(findNearestPoint(roundPositions, { x, y: 0 })?.index ?? roundCount);
  }

  return (
    <PaddedCard>
      <View onLayout={onLayout}>
        <TappableChart
          drawing={drawRunningTotals(layout, { profiles, roundNumber, highlightedSeat, theme })}
          summary={translate('matches.detail.chartSummary', {
            count: roundCount,
            totals: profiles
              .map(({ name }, seat) => `${name} ${formatTotal(seat, roundCount)}`)
              .join(', '),
          })}
          onTap={selectRound}
        />
      </View>
      <Column $gap={0}>
        <AppText variant="small" weight="semibold">
          {roundNumber === 0
            ? translate('matches.detail.chartStart')
            : translate('stats.chart.afterRound', { number: roundNumber })}
        </AppText>
        <Legend $gap={0}>
          {profiles.map(({ name, color }, seat) => (
            <LegendCell key={seat}>
              <LegendItem
                name={name}
                color={getLineColor(color, theme)}
                value={formatTotal(seat, roundNumber)}
                isHighlighted={seat === highlightedSeat}
                onPress={() => setHighlightedSeat(seat === highlightedSeat ? null : seat)}
              />
            </LegendCell>
          ))}
        </Legend>
      </Column>
    </PaddedCard>
  );
}
