import { useMemo, type ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { Column, Fill, Row } from '../../../components/layout';
import { ProgressBar } from '../../../components/ProgressBar';
import {
  computeInputStatistics,
  type BidTally,
  type CategoryAverage,
  type TurnStatistics,
} from '../../../domain/statistics/inputStatistics';
import { formatDate, formatNumber } from '../../../formatters/format';
import { getLabelText } from '../../../formatters/gameText';
import { formatWinRate } from '../../../formatters/statsText';
import { translate } from '../../../translations/translate';
import type { Stats } from '../useStats';
import { MetricRow } from './MetricRow';
import { StatsCard } from './StatsCard';

interface BarRowProps {
  label: string;
  value: string;
  detail?: string;
  fraction: number;
  color?: string;
}

function BarRow({ label, value, detail, fraction, color }: BarRowProps): ReactElement {
  return (
    <Column
      $gap={4}
      accessible
      aria-label={`${label}: ${[value, detail].filter(Boolean).join(', ')}`}
    >
      <Row>
        <Fill>
          <AppText>{label}</AppText>
        </Fill>
        {!!detail && (
          <AppText variant="small" color="textSecondary" isNumeric maxFontSizeMultiplier={1.3}>
            {detail}
          </AppText>
        )}
        <AppText variant="label" isNumeric>
          {value}
        </AppText>
      </Row>
      <ProgressBar fraction={fraction} color={color} />
    </Column>
  );
}

function BidShareRow({ label, tally }: { label: string; tally: BidTally }): ReactElement {
  const { bidCount, madeCount } = tally;
  return (
    <BarRow
      label={label}
      value={formatWinRate({ playedCount: bidCount, winCount: madeCount })}
      detail={translate('bids.statistics.summary', {
        made: formatNumber(madeCount),
        total: formatNumber(bidCount),
      })}
      fraction={madeCount / bidCount}
    />
  );
}

function CategoriesCard({ categories }: { categories: CategoryAverage[] }): ReactElement {
  const { colors } = useTheme();
  const maxMagnitude = Math.max(1, ...categories.map(({ average }) => Math.abs(average)));
  return (
    <StatsCard title={translate('categories.statistics.title')}>
      {categories.map(({ row, average }) => (
        <BarRow
          key={row.key}
          label={getLabelText(row)}
          value={formatNumber(average)}
          fraction={Math.abs(average) / maxMagnitude}
          color={average < 0 ? colors.errorText : undefined}
        />
      ))}
    </StatsCard>
  );
}

function TurnsCard({
  turns: { best, average, turnCount },
}: {
  turns: TurnStatistics;
}): ReactElement {
  return (
    <StatsCard
      title={translate('bids.statistics.turnsTitle')}
      caption={translate('bids.statistics.bestTurnDate', {
        date: formatDate(best.match.startedAt),
      })}
    >
      <MetricRow
        metrics={[
          { label: translate('bids.statistics.bestTurn'), value: formatNumber(best.points) },
          { label: translate('bids.statistics.averageTurn'), value: formatNumber(average) },
          { label: translate('bids.statistics.turnCount'), value: formatNumber(turnCount) },
        ]}
      />
    </StatsCard>
  );
}

/** The selected game's bid, category and turn statistics. Renders nothing if it has only points. */
export function InputStatisticsCards({ stats }: { stats: Stats }): ReactElement {
  const { countedMatches } = stats;
  const { roster } = stats.source;
  const { competitorId } = stats.selection;
  const { bids, zeroBids, categories, turns } = useMemo(
    () => computeInputStatistics(countedMatches, roster, competitorId),
    [countedMatches, roster, competitorId],
  );
  return (
    <>
      {bids.bidCount > 0 && (
        <StatsCard title={translate('bids.statistics.title')}>
          <BidShareRow label={translate('bids.statistics.madeShare')} tally={bids} />
          {zeroBids.bidCount > 0 && (
            <BidShareRow label={translate('bids.statistics.zeroShare')} tally={zeroBids} />
          )}
        </StatsCard>
      )}
      {categories.length > 0 && <CategoriesCard categories={categories} />}
      {turns && <TurnsCard turns={turns} />}
    </>
  );
}
