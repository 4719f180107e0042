import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { playKeyHaptic } from '../../../components/feedback';
import { Touchable } from '../../../components/Touchable';

const KEY_SPACING = 4;
const MIN_HEIGHT_FOR_TALL_KEYS = 700;
const MAX_COLUMN_COUNT = 6;

const Grid = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
`;

const Scroller = styled(ScrollView)`
  flex-grow: 0;
  margin: -${KEY_SPACING / 2}px;
`;

const Key = styled(Touchable)<{ $columnCount: number; $height: number }>`
  width: ${({ $columnCount }) => Math.floor(10_000 / $columnCount) / 100}%;
  height: ${({ $height }) => $height + KEY_SPACING}px;
  padding: ${KEY_SPACING / 2}px;
`;

const KeyFace = styled.View<{ $isSelected: boolean }>`
  flex: 1;
  align-items: center;
  justify-content: center;
  border: 2px solid
    ${({ theme, $isSelected }) => ($isSelected ? theme.colors.accent : 'transparent')};
  border-radius: ${({ theme }) => theme.radii.card}px;
  background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'accentTint' : 'surfaceMuted']};
`;

export interface ValueKey {
  label: string;
  caption?: string;
  /** Sets a word, such as "Blind nil", smaller than a number. */
  isWord?: boolean;
  isSelected: boolean;
  /** An unlikely value, which can still be chosen. */
  isDimmed?: boolean;
  onPress: () => void;
}

export function useKeyHeight(): number {
  return useWindowDimensions().height < MIN_HEIGHT_FOR_TALL_KEYS ? 44 : 54;
}

function getColumnCount(keyCount: number): number {
  if (keyCount <= 4) return keyCount;
  if (keyCount <= 6) return 3;
  if (keyCount <= 8) return 4;
  return keyCount <= 15 ? 5 : MAX_COLUMN_COUNT;
}

/** One key for each legal value, so that no other value can be entered. */
export function ValueKeys({ keys }: { keys: readonly ValueKey[] }): ReactElement {
  const keyHeight = useKeyHeight();
  const columnCount = getColumnCount(keys.length);
  return (
    <Scroller>
      <Grid>
        {keys.map(({ label, caption, isWord, isSelected, isDimmed, onPress }) => {
          const unselectedColor = isDimmed ? 'textMuted' : 'textPrimary';
          return (
            <Key
              key={label}
              $columnCount={columnCount}
              $height={caption ? Math.max(54, keyHeight) : keyHeight}
              aria-label={label}
              aria-selected={isSelected}
              accessibilityHint={caption}
              onPress={() => {
                playKeyHaptic();
                onPress();
              }}
            >
              <KeyFace $isSelected={isSelected}>
                <AppText
                  variant={isWord ? 'small' : 'title'}
                  weight={isDimmed && !isSelected ? 'regular' : 'semibold'}
                  color={isSelected ? 'accent' : unselectedColor}
                  align="center"
                  maxFontSizeMultiplier={isWord || caption ? 1.1 : 1.3}
                >
                  {label}
                </AppText>
                {!!caption && (
                  <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.1}>
                    {caption}
                  </AppText>
                )}
              </KeyFace>
            </Key>
          );
        })}
      </Grid>
    </Scroller>
  );
}
