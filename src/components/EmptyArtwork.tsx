import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { getTemplate } from '../domain/games/templates';
import { GameCoverTile } from './covers/GameCover';
import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';

const SIDE_TILE_SIZE = 72;
const LEFT_GAME = getTemplate('hearts');
const RIGHT_GAME = getTemplate('dominoes');

const ArtworkRow = styled.View`
  flex-direction: row;
  align-items: flex-end;
  padding-bottom: 8px;
`;

const SideTile = styled.View<{ $degrees: number }>`
  transform: rotate(${({ $degrees }) => $degrees}deg);
`;

const CenterTile = styled.View`
  z-index: 1;
  width: 96px;
  height: 96px;
  margin: 0 -10px 8px;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  border: 3px solid ${({ theme }) => theme.colors.background};
  border-radius: 25px;
`;

/** `icon` on a tile, between two game covers. */
export function EmptyArtwork({ icon }: { icon: IconName }): ReactElement {
  return (
    <ArtworkRow aria-hidden>
      <SideTile $degrees={-12}>
        <GameCoverTile game={LEFT_GAME} size={SIDE_TILE_SIZE} />
      </SideTile>
      <CenterTile>
        <GradientFill name="tile" />
        <Icon name={icon} size={46} color="onColor" />
      </CenterTile>
      <SideTile $degrees={12}>
        <GameCoverTile game={RIGHT_GAME} size={SIDE_TILE_SIZE} />
      </SideTile>
    </ArtworkRow>
  );
}
