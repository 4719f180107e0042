import type { ReactElement } from 'react';
import { translate } from '../translations/translate';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { WrappingRow } from './layout';
import { OptionTile } from './OptionTile';
import { findPlayerIcon, PLAYER_ICONS } from './playerIcons';

interface PlayerIconPickerProps {
  /** The empty string selects `initials`. */
  value: string;
  initials: string;
  /** The fill of the selected option. */
  color: string;
  onChange: (icon: string) => void;
}

export function PlayerIconPicker({
  value,
  initials,
  color,
  onChange,
}: PlayerIconPickerProps): ReactElement {
  return (
    <WrappingRow role="radiogroup" $gap={4}>
      {[undefined, ...PLAYER_ICONS].map((icon) => {
        const isSelected = icon === findPlayerIcon(value);
        const contentColor = isSelected ? 'onColor' : 'textSecondary';
        return (
          <OptionTile
            key={icon ?? 'initials'}
            $color={isSelected ? color : undefined}
            role="radio"
            aria-label={translate(`roster.icons.${icon ?? 'initials'}`)}
            aria-checked={isSelected}
            onPress={() => onChange(icon ?? '')}
          >
            {icon ? (
              <Icon name={icon} size={26} color={contentColor} />
            ) : (
              <AppText variant="heading" color={contentColor} allowFontScaling={false}>
                {initials}
              </AppText>
            )}
          </OptionTile>
        );
      })}
    </WrappingRow>
  );
}
