import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import styled, { useTheme } from 'styled-components/native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';
import { Touchable } from './Touchable';

const ACTION_WIDTH = 80;

const Action = styled(Touchable)<{ $tone: Tone }>`
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 2px;
  padding: 0 4px;
  background-color: ${({ theme, $tone }) => theme.colors[TONES[$tone].fill]};
`;

interface SwipeAction {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  onPress: () => void;
}

const OnRowTouchContext = createContext<(row: SwipeableMethods | null) => void>(() => undefined);

/** Closes an open `SwipeableRow` among its descendants when another one is touched. */
export function SwipeableGroup({ children }: { children: ReactNode }): ReactElement {
  const lastRow = useRef<SwipeableMethods | null>(null);
  function closeLastRow(touchedRow: SwipeableMethods | null): void {
    if (lastRow.current !== touchedRow) lastRow.current?.close();
    lastRow.current = touchedRow;
  }
  return <OnRowTouchContext value={closeLastRow}>{children}</OnRowTouchContext>;
}

interface SwipeableRowProps {
  /** A virtualized list reuses a row for another item. The row closes when this changes. */
  itemId: string;
  /** Hidden from screen readers: each must also be reachable by a tap. */
  actions: readonly SwipeAction[];
  children: ReactNode;
}

export function SwipeableRow({ itemId, actions, children }: SwipeableRowProps): ReactElement {
  const { colors } = useTheme();
  const row = useRef<SwipeableMethods>(null);
  const onRowTouch = useContext(OnRowTouchContext);
  // Most rows are never swiped, and their buttons would double what a list renders.
  const [hasBeenDragged, setHasBeenDragged] = useState(false);
  useEffect(() => row.current?.reset(), [itemId]);

  function renderAction({ icon, label, isDestructive, onPress }: SwipeAction): ReactElement {
    const tone = isDestructive ? 'error' : 'info';
    return (
      <Action
        key={label}
        $tone={tone}
        aria-label={label}
        focusable={false}
        onPress={() => {
          row.current?.close();
          onPress();
        }}
      >
        <Icon name={icon} color={TONES[tone].text} />
        <AppText
          variant="caption"
          weight="semibold"
          align="center"
          color={TONES[tone].text}
          maxFontSizeMultiplier={1.2}
        >
          {label}
        </AppText>
      </Action>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={row}
      overshootRight={false}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      onSwipeableOpenStartDrag={() => setHasBeenDragged(true)}
      renderRightActions={() => (
        <View aria-hidden style={{ flexDirection: 'row', width: ACTION_WIDTH * actions.length }}>
          {hasBeenDragged && actions.map(renderAction)}
        </View>
      )}
    >
      <View onTouchStart={() => onRowTouch(row.current)}>{children}</View>
    </ReanimatedSwipeable>
  );
}
