import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { PLAYER_COLORS } from '../domain/roster/colors';
import { translate } from '../translations/translate';
import { Icon } from './Icon';
import { WrappingRow } from './layout';
import { Touchable } from './Touchable';

const Swatch = styled(Touchable)<{ $color: string }>`
  flex-grow: 1;
  flex-basis: 14%;
  min-width: ${({ theme }) => theme.minTargetSize}px;
  height: ${({ theme }) => theme.minTargetSize}px;
  align-items: center;
  justify-content: center;
  border-radius: ${({ theme }) => theme.radii.tile}px;
  background-color: ${({ $color }) => $color};
`;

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
        <Swatch
          key={color}
          $color={color}
          role="radio"
          aria-label={translate(`roster.colors.${color}`)}
          aria-checked={color === value}
          onPress={() => onChange(color)}
        >
          {color === value && <Icon name="check-bold" color="onColor" />}
        </Swatch>
      ))}
    </WrappingRow>
  );
}
