import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { getGameIcon } from '../../components/gameIcons';
import { Icon } from '../../components/Icon';
import { Column, WrappingRow } from '../../components/layout';
import { Touchable } from '../../components/Touchable';
import { GAME_KINDS } from '../../domain/records/game';
import { translate } from '../../translations/translate';
import type { GameFormControl } from './formFields';

const Tile = styled(Touchable)<{ $isSelected: boolean }>`
  flex-grow: 1;
  min-width: 62px;
  align-items: center;
  gap: 2px;
  padding: ${({ $isSelected }) => ($isSelected ? '7px 3px' : '8px 4px')};
  border-width: ${({ $isSelected }) => ($isSelected ? 2 : 1)}px;
  border-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'accent' : 'border']};
  border-radius: ${({ theme }) => theme.radii.tile}px;
  background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'accentTint' : 'surface']};
`;

/** Picks a game's kind, which decides its icon. */
export function KindField({ control }: { control: GameFormControl }): ReactElement {
  const { value, onChange } = useController({ control, name: 'kind' }).field;
  return (
    <Column $gap={6}>
      <AppText variant="label">{translate('games.editor.kind')}</AppText>
      <WrappingRow role="radiogroup">
        {GAME_KINDS.map((kind) => {
          const label = translate(`games.editor.kinds.${kind}`);
          const color = kind === value ? 'accent' : 'textSecondary';
          return (
            <Tile
              key={kind}
              $isSelected={kind === value}
              role="radio"
              aria-label={label}
              aria-checked={kind === value}
              onPress={() => onChange(kind)}
            >
              <Icon name={getGameIcon({ id: '', kind })} color={color} />
              <AppText variant="caption" weight="semibold" color={color}>
                {label}
              </AppText>
            </Tile>
          );
        })}
      </WrappingRow>
    </Column>
  );
}
