import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { COVER_GRADIENTS } from '../../theme/covers';
import { CoverArtwork } from './CoverArtwork';
import { getCover, type CoveredGame } from './getCover';

const START = { x: 0, y: 0 };
const END = { x: 1, y: 1 };

interface GameCoverProps {
  game: CoveredGame | undefined;
  size?: number;
}

interface GameCoverGroundProps {
  game: CoveredGame | undefined;
  /** Brightens the top left corner, which must then hold no text. */
  isBright?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The cover's gradient as a container. `onColor` and `onColorSecondary` reach 4.5:1 on it. */
export function GameCoverGround({
  game,
  isBright = false,
  ...viewProps
}: GameCoverGroundProps): ReactElement {
  const { bright, textSafe, dark } = COVER_GRADIENTS[getCover(game).gradient];
  return (
    <LinearGradient
      colors={[isBright ? bright : textSafe, dark]}
      start={START}
      end={END}
      {...viewProps}
    />
  );
}

/** The cover's drawing alone, in a square of `size`. */
export function GameArtwork({ game, size = 44 }: GameCoverProps): ReactElement {
  return <CoverArtwork {...getCover(game)} size={size} />;
}

export function GameCoverTile({ game, size = 44 }: GameCoverProps): ReactElement {
  return (
    <GameCoverGround
      game={game}
      isBright
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.24,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <GameArtwork game={game} size={size * 0.8} />
    </GameCoverGround>
  );
}
