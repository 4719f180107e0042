import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { getInitial } from '../domain/names';
import type { PlayerProfile } from '../domain/roster/profiles';
import { AppText } from './AppText';

const RING_WIDTH = 2;

const Circle = styled.View<{ $size: number; $color?: string; $overlap?: number }>`
  width: ${({ $size }) => $size + 2 * RING_WIDTH}px;
  height: ${({ $size }) => $size + 2 * RING_WIDTH}px;
  margin-left: ${({ $overlap = 0 }) => -$overlap}px;
  border-radius: ${({ $size }) => $size}px;
  border: ${RING_WIDTH}px solid ${({ theme }) => theme.colors.surface};
  background-color: ${({ theme, $color }) => $color ?? theme.colors.surfaceMuted};
  align-items: center;
  justify-content: center;
`;

const Stack = styled.View`
  flex-direction: row;
`;

interface AvatarStackProps {
  /** Pass `profile.members` to show a player or a team. */
  members: readonly Pick<PlayerProfile, 'name' | 'color'>[];
  size?: number;
  maxCount?: number;
}

export function AvatarStack({ members, size = 30, maxCount = 4 }: AvatarStackProps): ReactElement {
  const visibleMembers = members.length > maxCount ? members.slice(0, maxCount - 1) : members;
  const hiddenCount = members.length - visibleMembers.length;
  const overlap = Math.round(size * 0.34);
  const textProps = {
    size: Math.round(size * 0.42),
    weight: 'bold',
    allowFontScaling: false,
  } as const;
  return (
    <Stack aria-hidden>
      {visibleMembers.map(({ name, color }, index) => (
        <Circle key={index} $size={size} $color={color} $overlap={index > 0 ? overlap : 0}>
          <AppText {...textProps} color="onColor">
            {getInitial(name)}
          </AppText>
        </Circle>
      ))}
      {hiddenCount > 0 && (
        <Circle $size={size} $overlap={overlap}>
          <AppText {...textProps} color="textSecondary">{`+${hiddenCount}`}</AppText>
        </Circle>
      )}
    </Stack>
  );
}
