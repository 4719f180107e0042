import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import type { EntryKey } from '../domain/match/keypadEntry';
import { translate, type TranslationKey } from '../translations/translate';
import { AppText } from './AppText';
import { playKeyHaptic } from './feedback';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';
import { useLocale } from './LocaleContext';
import { Touchable } from './Touchable';
import { useStableCallback } from './useStableCallback';

export type KeypadKey = EntryKey | 'action';

const KEY_GAP = 6;
const DOUBLE_KEY_STYLE = { flexGrow: 2, flexBasis: KEY_GAP };

const KEY_ROWS: KeypadKey[][] = [
  ['7', '8', '9', 'backspace'],
  ['4', '5', '6', '+'],
  ['1', '2', '3', '*'],
  ['sign', '0', 'action', '-'],
];

const FUNCTION_KEYS: Partial<Record<KeypadKey, { icon: IconName; labelKey: TranslationKey }>> = {
  backspace: { icon: 'backspace-outline', labelKey: 'matches.entry.keys.backspace' },
  '+': { icon: 'plus', labelKey: 'matches.entry.keys.+' },
  '-': { icon: 'minus', labelKey: 'matches.entry.keys.-' },
  '*': { icon: 'close', labelKey: 'matches.entry.keys.*' },
  sign: { icon: 'plus-minus-variant', labelKey: 'matches.entry.keys.sign' },
};

const Key = styled(Touchable)<{ $isFunction: boolean; $height: number }>`
  flex: 1;
  height: ${({ $height }) => $height}px;
  align-items: center;
  justify-content: center;
  border: 1px solid ${({ theme }) => (theme.isDark ? 'transparent' : theme.colors.border)};
  border-radius: ${({ theme }) => theme.radii.card}px;
  background-color: ${({ theme, $isFunction }) => theme.colors[$isFunction ? 'accentTint' : 'surfaceMuted']};
`;

interface KeypadProps {
  keyHeight: number;
  /** The label of the `action` key, such as Next or Pass. Without it, 0 takes its space. */
  actionLabel?: string;
  actionAccessibilityLabel?: string;
  onPressKey: (key: KeypadKey) => void;
}

function renderKeyFace(key: KeypadKey, label: string): ReactElement {
  const functionKey = FUNCTION_KEYS[key];
  if (functionKey) return <Icon name={functionKey.icon} size={24} color="accent" />;
  return key === 'action' ? (
    <AppText variant="label" color="accent" numberOfLines={1} maxFontSizeMultiplier={1.2}>
      {label}
    </AppText>
  ) : (
    <AppText size={24} weight="semibold" isNumeric maxFontSizeMultiplier={1.3}>
      {label}
    </AppText>
  );
}

const KeyGrid = memo(function KeyGrid({
  keyHeight,
  actionLabel,
  actionAccessibilityLabel = actionLabel,
  onPressKey,
}: KeypadProps): ReactElement {
  useLocale();
  function renderKey(key: KeypadKey): ReactElement | null {
    const functionKey = FUNCTION_KEYS[key];
    const keyText = key === 'action' ? actionLabel : key;
    const label = functionKey ? translate(functionKey.labelKey) : keyText;
    if (label === undefined) return null;
    return (
      <Key
        key={key}
        $isFunction={!!functionKey || key === 'action'}
        $height={keyHeight}
        style={key === '0' && actionLabel === undefined && DOUBLE_KEY_STYLE}
        aria-label={(key === 'action' && actionAccessibilityLabel) || label}
        onPress={() => {
          playKeyHaptic();
          onPressKey(key);
        }}
      >
        {renderKeyFace(key, label)}
      </Key>
    );
  }

  return (
    <Column $gap={KEY_GAP}>
      {KEY_ROWS.map((keys) => (
        <Row key={keys.join()} $gap={KEY_GAP}>
          {keys.map(renderKey)}
        </Row>
      ))}
    </Column>
  );
});

/** A key press renders the keypad's parent again, but not the keys. */
export function Keypad({ onPressKey, ...props }: KeypadProps): ReactElement {
  return <KeyGrid {...props} onPressKey={useStableCallback(onPressKey)} />;
}
