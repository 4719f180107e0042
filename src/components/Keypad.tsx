import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import type { EntryKey } from '../domain/match/keypadEntry';
import { translate, type TranslationKey } from '../translations/translate';
import { AppText } from './AppText';
import { playKeyHaptic } from './feedback';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';
import { Touchable } from './Touchable';

export type KeypadKey = EntryKey | 'next';

const KEY_GAP = 6;

const KEY_ROWS: KeypadKey[][] = [
  ['7', '8', '9', 'backspace'],
  ['4', '5', '6', '+'],
  ['1', '2', '3', '-'],
  ['sign', '0', 'next'],
];

const FUNCTION_KEYS: Partial<Record<KeypadKey, { icon: IconName; labelKey: TranslationKey }>> = {
  backspace: { icon: 'backspace-outline', labelKey: 'matches.entry.keys.backspace' },
  '+': { icon: 'plus', labelKey: 'matches.entry.keys.+' },
  '-': { icon: 'minus', labelKey: 'matches.entry.keys.-' },
  sign: { icon: 'plus-minus-variant', labelKey: 'matches.entry.keys.sign' },
  next: { icon: 'arrow-down', labelKey: 'matches.entry.next' },
};

const Key = styled(Touchable)<{ $isFunction: boolean; $columnSpan: number; $height: number }>`
  flex-grow: ${({ $columnSpan }) => $columnSpan};
  flex-basis: ${({ $columnSpan }) => ($columnSpan - 1) * KEY_GAP}px;
  height: ${({ $height }) => $height}px;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
  border-radius: ${({ theme }) => theme.radii.card}px;
  background-color: ${({ theme, $isFunction }) => theme.colors[$isFunction ? 'accentTint' : 'surfaceMuted']};
`;

interface KeypadProps {
  keyHeight: number;
  onPressKey: (key: KeypadKey) => void;
}

export const Keypad = memo(function Keypad({ keyHeight, onPressKey }: KeypadProps): ReactElement {
  return (
    <Column $gap={KEY_GAP}>
      {KEY_ROWS.map((keys) => (
        <Row key={keys.join()} $gap={KEY_GAP}>
          {keys.map((key) => {
            const functionKey = FUNCTION_KEYS[key];
            return (
              <Key
                key={key}
                $isFunction={!!functionKey}
                $columnSpan={key === 'next' ? 2 : 1}
                $height={keyHeight}
                aria-label={functionKey ? translate(functionKey.labelKey) : key}
                onPress={() => {
                  playKeyHaptic();
                  onPressKey(key);
                }}
              >
                {key === 'next' && (
                  <AppText
                    variant="heading"
                    weight="semibold"
                    color="accent"
                    maxFontSizeMultiplier={1.3}
                  >
                    {translate('matches.entry.next')}
                  </AppText>
                )}
                {functionKey ? (
                  <Icon name={functionKey.icon} size={24} color="accent" />
                ) : (
                  <AppText size={24} weight="semibold" isNumeric maxFontSizeMultiplier={1.3}>
                    {key}
                  </AppText>
                )}
              </Key>
            );
          })}
        </Row>
      ))}
    </Column>
  );
});
