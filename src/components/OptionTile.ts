import styled from 'styled-components/native';
import { Touchable } from './Touchable';

/** One option of a wrapping grid, six to a row on a phone. Without `$color` it has the muted fill. */
export const OptionTile = styled(Touchable)<{ $color: string | undefined }>`
  flex-grow: 1;
  flex-basis: 14%;
  min-width: ${({ theme }) => theme.minTargetSize}px;
  height: ${({ theme }) => theme.minTargetSize}px;
  align-items: center;
  justify-content: center;
  border-radius: ${({ theme }) => theme.radii.tile}px;
  background-color: ${({ theme, $color }) => $color ?? theme.colors.surfaceMuted};
`;
