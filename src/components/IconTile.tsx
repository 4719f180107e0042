import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon, type IconName } from './Icon';

const Tile = styled.View<{ $isDanger: boolean }>`
  width: 44px;
  height: 44px;
  align-items: center;
  justify-content: center;
  border-radius: ${({ theme }) => theme.radii.tile}px;
  background-color: ${({ theme, $isDanger }) => theme.colors[$isDanger ? 'errorFill' : 'accentTint']};
`;

export function IconTile({
  name,
  isDanger = false,
}: {
  name: IconName;
  isDanger?: boolean;
}): ReactElement {
  return (
    <Tile $isDanger={isDanger}>
      <Icon name={name} size={24} color={isDanger ? 'errorText' : 'accent'} />
    </Tile>
  );
}
