import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { PaddedCard, Row, WrappingRow } from '../../../components/layout';
import { type CompetitorResult, getOutcome } from '../../../domain/statistics/overview';
import type { RatingPoint } from '../../../domain/statistics/ratings';
import { translate } from '../../../translations/translate';
import { RatingChart } from './RatingChart';

const RESULT_COUNT = 5;

const Container = styled(PaddedCard)`
  gap: 8px;
  padding: 14px 16px;
`;

const TitleRow = styled(WrappingRow)`
  justify-content: space-between;
`;

const ResultMark = styled.View<{ $isWin: boolean }>`
  width: 26px;
  height: 26px;
  align-items: center;
  justify-content: center;
  border-radius: 13px;
  background-color: ${({ theme, $isWin }) => theme.colors[$isWin ? 'winFill' : 'surfaceMuted']};
`;

interface TrendCardProps {
  /** Oldest first, as are `ratingPoints`. */
  results: readonly CompetitorResult[];
  ratingPoints: readonly RatingPoint[];
  color: string;
}

/** The latest results, above the rating over time if there is one. */
export function TrendCard({ results, ratingPoints, color }: TrendCardProps): ReactElement {
  const outcomes = results.slice(-RESULT_COUNT).map(getOutcome);
  const hasChart = ratingPoints.length > 1;
  return (
    <Container>
      <TitleRow>
        <AppText role="heading" variant="label">
          {translate(hasChart ? 'players.page.ratingOverTime' : 'players.page.recentResults')}
        </AppText>
        <Row
          $gap={4}
          accessible
          role="img"
          aria-label={translate('players.page.recentResultsLabel', {
            results: outcomes.map((name) => translate(`stats.outcomes.${name}`)).join(', '),
          })}
        >
          {outcomes.map((outcome, index) => (
            <ResultMark key={index} $isWin={outcome === 'won'}>
              <AppText
                variant="caption"
                weight="bold"
                color={outcome === 'won' ? 'onColor' : 'textSecondary'}
                allowFontScaling={false}
              >
                {translate(`stats.outcomeInitials.${outcome}`)}
              </AppText>
            </ResultMark>
          ))}
        </Row>
      </TitleRow>
      {hasChart && <RatingChart points={ratingPoints} color={color} />}
    </Container>
  );
}
