import type { ComponentProps, ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from './AppText';
import { AvatarStack } from './Avatar';
import { Icon } from './Icon';
import { Row } from './layout';

/** From left to right. */
const STEP_SIZES = [
  { rank: 2, height: 44, avatarSize: 36 },
  { rank: 1, height: 64, avatarSize: 46 },
  { rank: 3, height: 30, avatarSize: 36 },
];
const LARGE_HEIGHT_FACTOR = 1.5;
const TEXT_PROPS = { align: 'center', maxFontSizeMultiplier: 1.3 } as const;

const Container = styled(Row)`
  align-self: stretch;
  align-items: flex-end;
  justify-content: center;
`;

const StepColumn = styled.View`
  flex: 1;
  max-width: 156px;
  align-items: center;
  gap: 2px;
`;

const Step = styled.View<{ $height: number; $isGold: boolean }>`
  align-self: stretch;
  align-items: center;
  justify-content: center;
  height: ${({ $height }) => $height}px;
  margin-top: 6px;
  border-top-left-radius: ${({ theme }) => theme.radii.tile}px;
  border-top-right-radius: ${({ theme }) => theme.radii.tile}px;
  background-color: ${({ theme, $isGold }) => theme.colors[$isGold ? 'trophy' : 'onColorFill']};
`;

export interface PodiumStep {
  members: ComponentProps<typeof AvatarStack>['members'];
  title?: string;
  caption?: string;
  accessibilityLabel: string;
}

interface PodiumProps {
  /** Returns `null` for a rank that a tie skips. */
  getStep: (rank: number) => PodiumStep | null;
  /** Taller, and without the crown, for a screen that shows its own trophy. */
  isLarge?: boolean;
}

/** Ranks 1 to 3, for a dark background. */
export function Podium({ getStep, isLarge = false }: PodiumProps): ReactElement {
  return (
    <Container $gap={6}>
      {STEP_SIZES.map(({ rank, height, avatarSize }) => {
        const step = getStep(rank);
        if (!step) return null;
        const { members, title, caption, accessibilityLabel } = step;
        const isFirst = rank === 1;
        return (
          <StepColumn key={rank} accessible aria-label={accessibilityLabel}>
            {isFirst && !isLarge && <Icon name="crown" size={24} color="trophy" />}
            <AvatarStack
              members={members}
              size={members.length > 2 ? 30 : avatarSize}
              maxCount={3}
            />
            {!!title && (
              <AppText {...TEXT_PROPS} variant="label" color="onColor" numberOfLines={4}>
                {title}
              </AppText>
            )}
            {!!caption && (
              <AppText {...TEXT_PROPS} variant="small" color="onColorSecondary">
                {caption}
              </AppText>
            )}
            <Step $height={isLarge ? height * LARGE_HEIGHT_FACTOR : height} $isGold={isFirst}>
              <AppText
                variant={isFirst || isLarge ? 'display' : 'heading'}
                color={isFirst ? 'onLightFill' : 'onColor'}
                allowFontScaling={false}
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
