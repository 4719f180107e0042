import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { GameCoverTile } from '../../components/covers/GameCover';
import { getTemplate } from '../../domain/games/templates';
import { translate } from '../../translations/translate';

/** The tiles are placed on a canvas of this size, which is scaled to the free space. */
const CANVAS = { width: 390, height: 236 };
const MAX_CANVAS_SCALE = 1.7;
const TILES = [
  { key: 'hearts', left: 24, top: 38, size: 88, degrees: -12 },
  { key: 'dominoes', left: 139, top: 12, size: 110, degrees: 5 },
  { key: 'yahtzee', left: 280, top: 46, size: 84, degrees: 14 },
  { key: 'scrabble', left: 216, top: 142, size: 62, degrees: -8 },
  { key: 'spades', left: 304, top: 158, size: 70, degrees: 10 },
] as const;

const Container = styled.View`
  flex-grow: 1;
  overflow: hidden;
`;

const TileArea = styled.View`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  min-height: 120px;
`;

const Headline = styled.View`
  width: 100%;
  max-width: 480px;
  align-self: center;
  gap: 4px;
  padding: 0 20px 20px;
`;

function RadialBackground(): ReactElement {
  const [darkest, , navy, blue] = useTheme().gradients.action;
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id="background" cx="75%" cy="10%" r="100%">
          <Stop offset={0} stopColor={blue} />
          <Stop offset={0.6} stopColor={navy} />
          <Stop offset={1} stopColor={darkest} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#background)" />
    </Svg>
  );
}

function Tiles({ area }: { area: LayoutRectangle }): ReactElement {
  const scale = Math.min(area.width / CANVAS.width, area.height / CANVAS.height, MAX_CANVAS_SCALE);
  const size = { width: CANVAS.width * scale, height: CANVAS.height * scale };
  return (
    <View aria-hidden style={{ position: 'absolute', ...size }}>
      {TILES.map((tile) => (
        <View
          key={tile.key}
          style={{
            position: 'absolute',
            left: tile.left * scale,
            top: tile.top * scale,
            transform: [{ rotate: `${tile.degrees}deg` }],
          }}
        >
          <GameCoverTile game={getTemplate(tile.key)} size={tile.size * scale} />
        </View>
      ))}
    </View>
  );
}

/** Takes the space that the form leaves. With `isBesideForm`, it also meets the left and bottom edges. */
export function WelcomeHero({ isBesideForm }: { isBesideForm: boolean }): ReactElement {
  const insets = useSafeAreaInsets();
  const [area, setArea] = useState<LayoutRectangle | null>(null);
  const edgePadding = isBesideForm && { paddingLeft: insets.left, paddingBottom: insets.bottom };
  return (
    <Container>
      <RadialBackground />
      <View style={[{ flexGrow: 1, paddingTop: insets.top + 8 }, edgePadding]}>
        <TileArea onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
          {area && <Tiles area={area} />}
        </TileArea>
        <Headline>
          <AppText
            role="heading"
            size={30}
            weight="bold"
            color="onColor"
            maxFontSizeMultiplier={1.2}
          >
            {translate('auth.headline')}
          </AppText>
          <AppText color="onColorSecondary" maxFontSizeMultiplier={1.4}>
            {translate('auth.tagline')}
          </AppText>
        </Headline>
      </View>
    </Container>
  );
}
