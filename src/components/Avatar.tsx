import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import { listInitials } from '../domain/roster/initials';
import type { PlayerProfile } from '../domain/roster/profiles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { findPlayerIcon } from './playerIcons';

const RING_WIDTH = 2;
const STACK_STYLE = { flexDirection: 'row' } as const;

interface AvatarStackProps {
  /** Pass `profile.members` to show a player or a team. */
  members: readonly (Pick<PlayerProfile, 'name' | 'color' | 'icon'> & { initials?: string })[];
  size?: number;
  maxCount?: number;
  /** Draws a white ring in both themes, for a cover or a player's color as the ground. */
  isOnColor?: boolean;
}

// Plain styles, because a list draws dozens of these and each styled view parses its own CSS.
export function AvatarStack({
  members,
  size = 30,
  maxCount = 4,
  isOnColor = false,
}: AvatarStackProps): ReactElement {
  const { colors } = useTheme();
  const visibleMembers = members.length > maxCount ? members.slice(0, maxCount - 1) : members;
  const hiddenCount = members.length - visibleMembers.length;
  const textProps = {
    size: Math.round(size * 0.4),
    weight: 'bold',
    allowFontScaling: false,
    numberOfLines: 1,
    ellipsizeMode: 'clip',
  } as const;

  function getCircleStyle(backgroundColor: string, index: number): ViewStyle {
    return {
      width: size + 2 * RING_WIDTH,
      height: size + 2 * RING_WIDTH,
      // The overlap leaves both letters of the previous avatar in view.
      marginLeft: index > 0 ? -RING_WIDTH - Math.round(size * 0.16) : 0,
      borderRadius: size,
      borderWidth: RING_WIDTH,
      borderColor: isOnColor ? colors.onColor : colors.surface,
      backgroundColor,
      alignItems: 'center',
      justifyContent: 'center',
    };
  }

  return (
    <View style={STACK_STYLE} aria-hidden>
      {visibleMembers.map(({ name, color, initials, icon }, index) => {
        const iconName = findPlayerIcon(icon);
        return (
          <View key={index} style={getCircleStyle(color, index)}>
            {iconName ? (
              <Icon name={iconName} size={Math.round(size * 0.64)} color="onColor" />
            ) : (
              <AppText {...textProps} color="onColor">
                {initials ?? listInitials(name)[0]}
              </AppText>
            )}
          </View>
        );
      })}
      {hiddenCount > 0 && (
        <View style={getCircleStyle(colors.surfaceMuted, visibleMembers.length)}>
          <AppText {...textProps} color="textSecondary">{`+${hiddenCount}`}</AppText>
        </View>
      )}
    </View>
  );
}
