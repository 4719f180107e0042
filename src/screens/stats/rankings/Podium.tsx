import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { AvatarStack } from '../../../components/Avatar';
import { GradientFill } from '../../../components/GradientFill';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/layout';
import type { RankingRow } from '../../../domain/statistics/rankings';
import { formatNameList, formatNumber, formatOrdinal } from '../../../formatters/format';
import { formatWinCount } from '../../../formatters/statsText';
import { translate } from '../../../translations/translate';

/** From left to right. */
const STEPS = [
  { rank: 2, height: 44, avatarSize: 36 },
  { rank: 1, height: 64, avatarSize: 46 },
  { rank: 3, height: 30, avatarSize: 36 },
];
/** Longer lists of tied names are replaced by their count. */
const MAX_NAME_LIST_LENGTH = 20;

const Container = styled(Row)`
  align-items: flex-end;
  justify-content: center;
  padding: 14px 12px 0;
  overflow: hidden;
  border: 1px solid ${({ theme }) => theme.colors.gradientBorder};
  border-radius: ${({ theme }) => theme.radii.card}px;
`;

const StepColumn = styled.View`
  flex: 1;
  max-width: 150px;
  align-items: center;
  gap: 2px;
`;

const Step = styled.View<{ $height: number }>`
  align-self: stretch;
  align-items: center;
  justify-content: center;
  height: ${({ $height }) => $height}px;
  margin-top: 6px;
  border-top-left-radius: ${({ theme }) => theme.radii.tile}px;
  border-top-right-radius: ${({ theme }) => theme.radii.tile}px;
  background-color: ${({ theme }) => theme.colors.onColorFill};
`;

const TEXT_PROPS = { align: 'center', maxFontSizeMultiplier: 1.3 } as const;

function PodiumStep({
  rank,
  height,
  avatarSize,
  rows,
}: (typeof STEPS)[number] & { rows: readonly RankingRow[] }): ReactElement | null {
  const [firstRow] = rows;
  if (!firstRow) return null;
  const nameList = formatNameList(rows.map(({ name }) => name));
  const names =
    rows.length > 1 && nameList.length > MAX_NAME_LIST_LENGTH
      ? translate('stats.rankings.tiedCount', { total: rows.length })
      : nameList;
  const { rating, winCount } = firstRow;
  const metricText = rating === undefined ? formatWinCount(winCount) : formatNumber(rating);
  const members = rows.length > 1 ? rows : firstRow.members;
  return (
    <StepColumn accessible aria-label={`${formatOrdinal(rank)}: ${nameList}, ${metricText}`}>
      {rank === 1 && <Icon name="crown" size={24} color="trophy" />}
      <AvatarStack members={members} size={members.length > 2 ? 30 : avatarSize} maxCount={3} />
      <AppText {...TEXT_PROPS} variant="label" color="onColor" numberOfLines={2}>
        {names}
      </AppText>
      <AppText {...TEXT_PROPS} variant="small" color="onColorSecondary">
        {metricText}
      </AppText>
      <Step $height={height}>
        <AppText
          variant={rank === 1 ? 'display' : 'heading'}
          color={rank === 1 ? 'trophy' : 'onColor'}
          allowFontScaling={false}
        >
          {rank}
        </AppText>
      </Step>
    </StepColumn>
  );
}

/** Rows with the same rank share a step, and the ranks that they skip have none. */
export function Podium({ rows }: { rows: readonly RankingRow[] }): ReactElement {
  return (
    <Container $gap={6}>
      <GradientFill name="action" />
      {STEPS.map((step) => (
        <PodiumStep
          key={step.rank}
          {...step}
          rows={rows.filter(({ rank }) => rank === step.rank)}
        />
      ))}
    </Container>
  );
}
