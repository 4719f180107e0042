import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { AvatarStack } from '../../../components/Avatar';
import { Row } from '../../../components/layout';
import { ListRow } from '../../../components/ListRow';
import { isTopThree, type RankingRow } from '../../../domain/statistics/rankings';
import { formatNumber, formatOrdinal, joinDetails } from '../../../formatters/format';
import { describeTally, formatWinRate } from '../../../formatters/statsText';
import { describeMatchCount } from '../../../formatters/usageText';
import { translate } from '../../../translations/translate';

const RankBadge = styled.View<{ $isTopThree: boolean }>`
  min-width: 26px;
  min-height: 26px;
  align-items: center;
  justify-content: center;
  border-radius: 13px;
  background-color: ${({ theme, $isTopThree }) => ($isTopThree ? theme.colors.primary : 'transparent')};
`;

const Metric = styled.View`
  align-items: flex-end;
`;

interface RankingListRowProps {
  row: RankingRow;
  onPress: () => void;
}

export function RankingListRow({ row, onPress }: RankingListRowProps): ReactElement {
  const { rank, name, members, rating, winCount, playedCount } = row;
  const winRate = translate('stats.rankings.wonShare', { percent: formatWinRate(row) });
  const unit =
    rating === undefined
      ? translate('stats.rankings.winUnit', { count: winCount })
      : translate('stats.rankings.ratingUnit');
  const metricText = formatNumber(rating ?? winCount);
  const ratingLabel = rating !== undefined && `${unit} ${metricText}`;
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(describeMatchCount(playedCount), winRate)}
      accessibilityLabel={[formatOrdinal(rank), name, ratingLabel, describeTally(row), winRate]
        .filter(Boolean)
        .join(', ')}
      leading={
        <Row>
          <RankBadge $isTopThree={isTopThree(row)}>
            <AppText
              variant="small"
              weight="bold"
              color={isTopThree(row) ? 'onPrimary' : 'textSecondary'}
              maxFontSizeMultiplier={1.3}
              isNumeric
            >
              {formatNumber(rank)}
            </AppText>
          </RankBadge>
          <AvatarStack members={members} maxCount={2} />
        </Row>
      }
      trailing={
        <Metric>
          <AppText variant="heading" maxFontSizeMultiplier={1.4} isNumeric>
            {metricText}
          </AppText>
          <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
            {unit}
          </AppText>
        </Metric>
      }
      onPress={onPress}
    />
  );
}
