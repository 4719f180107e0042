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
  ground: { flex: 1, borderRadius: 16 },
  content: { flexGrow: 1, padding: 12, paddingTop: 3 },
  artwork: { flexGrow: 1, alignItems: 'flex-end', marginRight: -5, marginBottom: -6 },
  corner: { position: 'absolute', top: 3, left: 3, padding: 7 },
  badge: { padding: 5, borderRadius: 15, overflow: 'hidden' },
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
    <GameCoverGround game={game} isBright style={styles.ground}>
      <Touchable style={styles.content} onPress={() => onPress()} {...accessibilityProps}>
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
          <Icon name="check-circle" size={30} color="onColor" style={styles.corner} />
        )}
      </Touchable>
      {onPlay && (
        <Touchable
          style={styles.corner}
          aria-label={translate('games.playNamed', { name })}
          onPress={() => onPlay()}
        >
          <Icon
            name="play"
            size={20}
            color="onColor"
            style={[styles.badge, { backgroundColor: colors.onColorFill }]}
          />
        </Touchable>
      )}
    </GameCoverGround>
  );
}
