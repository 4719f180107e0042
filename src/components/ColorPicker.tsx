import type { ReactElement } from 'react';
import { PLAYER_COLORS } from '../domain/roster/colors';
import { translate } from '../translations/translate';
import { Icon } from './Icon';
import { WrappingRow } from './layout';
import { OptionTile } from './OptionTile';

export function ColorPicker({
  value,
  onChange,
}: {
  value: string;
  onChange: (color: string) => void;
}): ReactElement {
  return (
    <WrappingRow role="radiogroup" $gap={4}>
      {PLAYER_COLORS.map((color) => (
        <OptionTile
          key={color}
          $color={color}
          role="radio"
          aria-label={translate(`roster.colors.${color}`)}
          aria-checked={color === value}
          onPress={() => onChange(color)}
        >
          {color === value && <Icon name="check-bold" color="onColor" />}
        </OptionTile>
      ))}
    </WrappingRow>
  );
}
