import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/layout';
import { Touchable } from '../../../components/Touchable';
import { type ScoredResult, getOutcome } from '../../../domain/statistics/overview';
import { useAppNavigation } from '../../../navigation/routes';
import { formatDate, formatNumber, joinDetails } from '../../../formatters/format';
import { translate } from '../../../translations/translate';

const Container = styled(Row)`
  margin: 2px -10px -10px;
`;

const MatchButton = styled(Touchable)`
  flex: 1;
  min-height: 48px;
  justify-content: center;
`;

interface SelectedScoreProps {
  result: ScoredResult;
  gameName: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (offset: -1 | 1) => void;
}

/** The match of the chart's selected point. The arrows reach points that are too close to tap. */
export function SelectedScore({
  result,
  gameName,
  hasPrevious,
  hasNext,
  onStep,
}: SelectedScoreProps): ReactElement {
  const navigation = useAppNavigation();
  const { match, total } = result;
  const title = translate(`stats.scores.${getOutcome(result)}`, {
    score: formatNumber(total),
  });
  const date = formatDate(match.startedAt);
  return (
    <Container $gap={0}>
      <IconButton
        icon="chevron-left"
        accessibilityLabel={translate('stats.scores.previous')}
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <MatchButton
        aria-label={translate('stats.scores.open', { details: [title, gameName, date].join(', ') })}
        onPress={() => navigation.navigate('MatchDetail', { matchId: match.id })}
      >
        <AppText variant="label" align="center">
          {`${title} · `}
          <AppText variant="label" color="accent">
            {translate('stats.scores.openShort')}
          </AppText>
        </AppText>
        <AppText variant="small" color="textSecondary" align="center" numberOfLines={2}>
          {joinDetails(date, gameName)}
        </AppText>
      </MatchButton>
      <IconButton
        icon="chevron-right"
        accessibilityLabel={translate('stats.scores.next')}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </Container>
  );
}
