import { useFocusEffect } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';
import { GameCoverTile } from '../../components/covers/GameCover';
import { GradientFill } from '../../components/GradientFill';
import { HeaderIconButton } from '../../components/IconButton';
import { Fill, Row } from '../../components/layout';
import { useServices } from '../../containers/ServicesContext';
import { SyncIndicator } from '../../containers/sync/SyncIndicator';
import type { PlayableGame } from '../../domain/games/templates';
import { useAppNavigation } from '../../navigation/routes';
import { darkTheme } from '../../theme/themes';
import { translate } from '../../translations/translate';
import { BoardText, useBoardScale } from './boardParts';

// Larger than the display, so that the gradient's brightest corner lies outside it.
const GROUND_STYLE = {
  position: 'absolute',
  top: 0,
  left: 0,
  right: '-16%',
  bottom: '-16%',
} as const;

interface BoardFrameProps {
  game: PlayableGame | undefined;
  title: string;
  subtitle: string;
  /** The panels: side by side on a wide screen, and stacked on a tall one. */
  children: ReactNode;
}

/** Fills the display, keeps it awake, and is dark in both themes. */
export function BoardFrame({ game, title, subtitle, children }: BoardFrameProps): ReactElement {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const scale = useBoardScale();
  const isWide = width > height;
  const margin = (isWide ? 30 : 22) * scale;
  useFocusEffect(useServices().keepScreenAwake);

  const subtitleText = (
    <BoardText size={19} weight="regular" color="onColorSecondary" numberOfLines={2}>
      {subtitle}
    </BoardText>
  );
  return (
    <ThemeProvider theme={darkTheme}>
      <StatusBar hidden />
      <View
        style={{
          flex: 1,
          overflow: 'hidden',
          gap: 16 * scale,
          paddingTop: Math.max(insets.top, 24 * scale),
          paddingBottom: Math.max(insets.bottom, 24 * scale),
          paddingLeft: Math.max(insets.left, margin),
          paddingRight: Math.max(insets.right, margin),
        }}
      >
        <View style={GROUND_STYLE}>
          <GradientFill name="action" />
        </View>
        <Row $gap={16 * scale}>
          <GameCoverTile game={game} size={58 * scale} />
          <Fill>
            <BoardText role="heading" size={32} numberOfLines={isWide ? 1 : 2}>
              {title}
            </BoardText>
            {isWide && subtitleText}
          </Fill>
          {isWide && <SyncIndicator />}
          <HeaderIconButton
            icon="fullscreen-exit"
            accessibilityLabel={translate('championships.board.close')}
            onPress={() => navigation.goBack()}
          />
        </Row>
        {!isWide && (
          <Row>
            <Fill>{subtitleText}</Fill>
            <SyncIndicator />
          </Row>
        )}
        <View style={{ flex: 1, flexDirection: isWide ? 'row' : 'column', gap: 22 * scale }}>
          {children}
        </View>
      </View>
    </ThemeProvider>
  );
}
