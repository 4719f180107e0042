import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { findNearestPoint, type Position } from '../../domain/charts/lineChart';
import { computeRunningTotals, listPlottedRounds } from '../../domain/charts/runningTotals';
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

/** `stepNumber` counts the plotted steps from 1, and 0 is the start. */
function describeStep(match: Match, stepNumber: number): string {
  const step = listPlottedRounds(match)[stepNumber - 1];
  if (!step) return translate('matches.detail.chartStart');
  if (step.kind) return translate(`matches.live.kindTitles.${step.kind}`);
  const number = getPlayedRounds(match).indexOf(step) + 1;
  return translate(`matches.live.afterStep.${match.ruleSnapshot.scoreSheet.kind}`, { number });
}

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
  const roundCount = (layout.series[0]?.length ?? 1) - 1;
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
          {describeStep(match, roundNumber)}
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
