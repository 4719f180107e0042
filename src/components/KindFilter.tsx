import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { GAME_KINDS, type GameKind } from '../domain/records/game';
import { translate } from '../translations/translate';
import { AppText } from './AppText';
import { WrappingRow } from './layout';
import { Touchable } from './Touchable';

// The pills share the row's width, so that all five fit at 320 dp. Longer labels wrap.
const Pill = styled(Touchable)<{ $isSelected: boolean }>`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  min-width: ${({ theme }) => theme.minTargetSize}px;
  min-height: ${({ theme }) => theme.minTargetSize}px;
  padding: 0 4px;
  border-radius: 22px;
  border: 1px solid ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'primary' : 'border']};
  background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'primary' : 'surface']};
`;

interface KindFilterProps {
  /** `null` selects every kind. */
  value: GameKind | null;
  onChange: (kind: GameKind | null) => void;
}

export function KindFilter({ value, onChange }: KindFilterProps): ReactElement {
  return (
    <WrappingRow role="tablist" $gap={5}>
      {[null, ...GAME_KINDS].map((kind) => {
        const label = translate(kind ? `games.editor.kinds.${kind}` : 'games.allKinds');
        const isSelected = kind === value;
        return (
          <Pill
            key={label}
            $isSelected={isSelected}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onChange(kind)}
          >
            <AppText
              variant="small"
              weight="semibold"
              color={isSelected ? 'onPrimary' : 'textPrimary'}
            >
              {label}
            </AppText>
          </Pill>
        );
      })}
    </WrappingRow>
  );
}
