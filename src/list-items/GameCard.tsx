import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { AppText } from '../components/AppText';
import { GameArtwork, GameCoverGround } from '../components/covers/GameCover';
import { Icon } from '../components/Icon';
import { Touchable, type TouchableProps } from '../components/Touchable';
import type { PlayableGame } from '../domain/games/templates';
import { getGameName } from '../formatters/gameText';
import { translate } from '../translations/translate';

const ARTWORK_SIZE = 84;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  ground: { flexGrow: 1, padding: 12, paddingTop: 3, borderRadius: 16 },
  artwork: { flexGrow: 1, alignItems: 'flex-end', marginRight: -5, marginBottom: -6 },
  corner: { position: 'absolute', top: 3, left: 3, padding: 7 },
  badge: { padding: 5, borderRadius: 15 },
});

interface GameCardProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-label'> {
  game: PlayableGame;
  subtitle: string;
  onPress: () => void;
  /** Adds a button that starts a match. */
  onPlay?: () => void;
}

/** A game on its cover, as one cell of a grid row. */
export function GameCard({
  game,
  subtitle,
  onPress,
  onPlay,
  ...accessibilityProps
}: GameCardProps): ReactElement {
  const { colors } = useTheme();
  const name = getGameName(game);
  return (
    <View style={styles.fill}>
      <Touchable style={styles.grow} onPress={() => onPress()} {...accessibilityProps}>
        <GameCoverGround game={game} isBright style={styles.ground}>
          <View style={styles.artwork}>
            <GameArtwork game={game} size={ARTWORK_SIZE} />
          </View>
          <AppText variant="heading" color="onColor" numberOfLines={3} maxFontSizeMultiplier={1.5}>
            {name}
          </AppText>
          <AppText variant="caption" color="onColor" numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {subtitle}
          </AppText>
          {accessibilityProps['aria-checked'] && (
            <View style={styles.corner}>
              <Icon name="check-circle" size={30} color="onColor" />
            </View>
          )}
        </GameCoverGround>
      </Touchable>
      {onPlay && (
        <Touchable
          style={styles.corner}
          aria-label={translate('games.playNamed', { name })}
          onPress={() => onPlay()}
        >
          <View style={[styles.badge, { backgroundColor: colors.onColorFill }]}>
            <Icon name="play" size={20} color="onColor" />
          </View>
        </Touchable>
      )}
    </View>
  );
}
