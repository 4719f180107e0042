import { useMemo, type ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { AvatarStack } from '../../../components/Avatar';
import { Column, Fill, Row } from '../../../components/layout';
import { Touchable } from '../../../components/Touchable';
import { computeHeadToHead, type HeadToHeadRow } from '../../../domain/statistics/headToHead';
import { formatNumber } from '../../../formatters/format';
import { translate } from '../../../translations/translate';
import type { Stats } from '../useStats';
import { StatsCard } from './StatsCard';
import { useCollapsedRows } from '../useCollapsedRows';

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 10px;
  min-height: 52px;
`;

const Segment = styled.View<{ $count: number; $color: string }>`
  flex-grow: ${({ $count }) => $count};
  height: 8px;
  border-radius: 4px;
  background-color: ${({ $color }) => $color};
`;

function OpponentRow({ row, onPress }: { row: HeadToHeadRow; onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  const ahead = formatNumber(row.aheadCount);
  const behind = formatNumber(row.behindCount);
  const tied = formatNumber(row.tieCount);
  const segments = [
    { count: row.aheadCount, color: colors.accent },
    { count: row.tieCount, color: colors.tieFill },
    { count: row.behindCount, color: colors.borderStrong },
  ].filter(({ count }) => count > 0);
  return (
    <Container
      aria-label={translate('stats.headToHead.label', { name: row.name, ahead, behind, tied })}
      onPress={onPress}
    >
      <AvatarStack members={row.members} maxCount={2} />
      <Fill>
        <Column $gap={4}>
          <Row>
            <Fill>
              <AppText>{row.name}</AppText>
            </Fill>
            {row.tieCount > 0 && (
              <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
                {translate('stats.headToHead.tieCount', { total: tied })}
              </AppText>
            )}
            <AppText weight="bold" isNumeric>{`${ahead}–${behind}`}</AppText>
          </Row>
          <Row $gap={2}>
            {segments.map(({ count, color }) => (
              <Segment key={color} $count={count} $color={color} />
            ))}
          </Row>
        </Column>
      </Fill>
    </Container>
  );
}

interface HeadToHeadCardProps {
  stats: Stats;
  onOpenOverview: (competitorId: string) => void;
}

export function HeadToHeadCard({
  stats: { overview, source, profile },
  onOpenOverview,
}: HeadToHeadCardProps): ReactElement {
  const title = translate('stats.headToHead.title');
  const allRows = useMemo(
    () => computeHeadToHead(overview.results, source.roster),
    [overview, source.roster],
  );
  const [rows, showMoreButton] = useCollapsedRows(allRows, title);
  return (
    <StatsCard
      title={title}
      caption={translate('stats.headToHead.caption', { name: profile.name })}
    >
      <Column $gap={0}>
        {rows.map((row) => (
          <OpponentRow key={row.id} row={row} onPress={() => onOpenOverview(row.id)} />
        ))}
      </Column>
      {showMoreButton}
    </StatsCard>
  );
}
