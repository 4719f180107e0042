import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { GradientFill } from '../../../components/GradientFill';
import { Podium, type PodiumStep } from '../../../components/Podium';
import type { RankingRow } from '../../../domain/statistics/rankings';
import { formatNameList, formatNumber, formatOrdinal } from '../../../formatters/format';
import { formatWinCount } from '../../../formatters/statsText';
import { translate } from '../../../translations/translate';

/** Longer lists of tied names are replaced by their count. */
const MAX_NAME_LIST_LENGTH = 20;

const Container = styled.View`
  padding: 14px 12px 0;
  overflow: hidden;
  border: 1px solid ${({ theme }) => theme.colors.gradientBorder};
  border-radius: ${({ theme }) => theme.radii.card}px;
`;

/** `rows` share one rank. */
function createStep(rows: readonly RankingRow[]): PodiumStep | null {
  const [firstRow] = rows;
  if (!firstRow) return null;
  const { rank, rating, winCount } = firstRow;
  const nameList = formatNameList(rows.map(({ name }) => name));
  const isTooLong = rows.length > 1 && nameList.length > MAX_NAME_LIST_LENGTH;
  const caption = rating === undefined ? formatWinCount(winCount) : formatNumber(rating);
  return {
    members: rows.length > 1 ? rows : firstRow.members,
    title: isTooLong ? translate('stats.rankings.tiedCount', { total: rows.length }) : nameList,
    caption,
    accessibilityLabel: `${formatOrdinal(rank)}: ${nameList}, ${caption}`,
  };
}

export function RankingsPodium({ rows }: { rows: readonly RankingRow[] }): ReactElement {
  return (
    <Container>
      <GradientFill name="action" />
      <Podium getStep={(rank) => createStep(rows.filter((row) => row.rank === rank))} />
    </Container>
  );
}
