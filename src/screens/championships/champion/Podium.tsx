import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { AvatarStack } from '../../../components/Avatar';
import { Row } from '../../../components/layout';
import type { ChampionshipView } from '../../../domain/championship/progress';
import { getProfile } from '../../../domain/roster/profiles';
import { listEntrantNames } from '../../../formatters/championshipText';
import { formatOrdinal } from '../../../formatters/format';

const STEPS = [
  { rank: 2, height: 68 },
  { rank: 1, height: 104 },
  { rank: 3, height: 48 },
];

const Container = styled(Row)`
  align-self: stretch;
  justify-content: center;
  align-items: flex-end;
`;

const StepColumn = styled.View`
  flex: 1;
  max-width: 156px;
  align-items: center;
  gap: 6px;
`;

const Step = styled.View<{ $height: number; $isFirst: boolean }>`
  align-self: stretch;
  align-items: center;
  justify-content: center;
  height: ${({ $height }) => $height}px;
  border-top-left-radius: ${({ theme }) => theme.radii.tile}px;
  border-top-right-radius: ${({ theme }) => theme.radii.tile}px;
  background-color: ${({ theme, $isFirst }) => theme.colors[$isFirst ? 'trophy' : 'onColorFill']};
`;

export function Podium({ view: { progress, roster } }: { view: ChampionshipView }): ReactElement {
  return (
    <Container $gap={6}>
      {STEPS.map(({ rank, height }) => {
        const entrantIds = progress.podium
          .filter((entrant) => entrant.rank === rank)
          .map(({ entrantId }) => entrantId);
        if (entrantIds.length === 0) return null;
        const names = listEntrantNames(roster, entrantIds);
        const isFirst = rank === 1;
        return (
          <StepColumn key={rank} accessible aria-label={`${formatOrdinal(rank)}, ${names}`}>
            <AvatarStack
              members={entrantIds.flatMap((id) => getProfile(roster, id).members)}
              size={isFirst ? 36 : 28}
              maxCount={3}
            />
            {!isFirst && (
              <AppText
                variant="small"
                weight="semibold"
                color="onColor"
                align="center"
                numberOfLines={4}
                maxFontSizeMultiplier={1.3}
              >
                {names}
              </AppText>
            )}
            <Step $height={height} $isFirst={isFirst}>
              <AppText
                variant="display"
                size={isFirst ? 40 : 26}
                color={isFirst ? 'onLightFill' : 'onColor'}
                allowFontScaling={false}
                isNumeric
              >
                {rank}
              </AppText>
            </Step>
          </StepColumn>
        );
      })}
    </Container>
  );
}
