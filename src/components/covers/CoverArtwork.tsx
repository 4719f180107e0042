import { Fragment, memo, type ReactElement } from 'react';
import Svg, { Path, Text } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { ARTWORK_COLORS, COVER_GRADIENTS } from '../../theme/covers';
import { Icon } from '../Icon';
import { ARTWORKS, type Artwork } from './artworks';
import type { Cover } from './getCover';

const ICON_SCALE = 0.84;
/** Below this font size in points, a label is a blur. */
const MIN_LABEL_SIZE = 5;

export const CoverArtwork = memo(function CoverArtwork({
  artwork: artworkName,
  gradient,
  size,
}: Cover & { size: number }): ReactElement {
  const { fonts } = useTheme();
  const artwork: Artwork = ARTWORKS[artworkName];
  const { dark } = COVER_GRADIENTS[gradient];
  if (typeof artwork === 'string') {
    return (
      <Icon
        name={artwork}
        size={size * ICON_SCALE}
        color="onColor"
        style={{ width: size, height: size, lineHeight: size, textAlign: 'center' }}
      />
    );
  }
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      {artwork.map(({ transform, outline, fill, ink = dark, marks, label }, index) => (
        <Fragment key={transform}>
          {index > 0 && (
            <Path
              d={outline}
              transform={`translate(-1.5 2) ${transform}`}
              fill={ARTWORK_COLORS.shadow}
            />
          )}
          <Path d={outline} transform={transform} fill={fill} />
          {marks && <Path d={marks} transform={transform} fill={ink} />}
          {label && (label.size * size) / 100 >= MIN_LABEL_SIZE && (
            <Text
              transform={`${transform} translate(${label.x} ${label.y})`}
              fontFamily={fonts.bold}
              fontSize={label.size}
              textAnchor="middle"
              fill={ink}
            >
              {label.text}
            </Text>
          )}
        </Fragment>
      ))}
    </Svg>
  );
});
