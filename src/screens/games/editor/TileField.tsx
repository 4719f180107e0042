import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { WrappingRow } from '../../../components/layout';
import { Touchable } from '../../../components/Touchable';
import type { GameFormControl } from './formFields';

const Tile = styled(Touchable)<{ $isSelected: boolean }>`
  flex-grow: 1;
  min-width: 44px;
  align-items: center;
  gap: 2px;
  padding: ${({ $isSelected }) => ($isSelected ? '7px 1px' : '8px 2px')};
  border-width: ${({ $isSelected }) => ($isSelected ? 2 : 1)}px;
  border-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'accent' : 'border']};
  border-radius: ${({ theme }) => theme.radii.tile}px;
  background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'accentTint' : 'surface']};
`;

interface TileFieldProps {
  control: GameFormControl;
  name: 'kind' | 'sheet.kind';
  options: { value: string; label: string; icon: IconName | ReactElement }[];
}

/** Picks one of a few options, each with an icon. */
export function TileField({ control, name, options }: TileFieldProps): ReactElement {
  const { field } = useController({ control, name });
  return (
    <WrappingRow role="radiogroup" $gap={4}>
      {options.map(({ value, label, icon }) => {
        const isSelected = value === field.value;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Tile
            key={value}
            $isSelected={isSelected}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => field.onChange(value)}
          >
            {typeof icon === 'string' ? <Icon name={icon} color={color} /> : icon}
            <AppText variant="caption" weight="semibold" color={color}>
              {label}
            </AppText>
          </Tile>
        );
      })}
    </WrappingRow>
  );
}
