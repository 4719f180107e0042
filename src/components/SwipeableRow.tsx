import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Animated, Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import styled, { useTheme } from 'styled-components/native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { animateValue, useAnimatedNumber } from './motion';
import { TONES, type Tone } from './tones';
import { Touchable } from './Touchable';

const ACTION_WIDTH = 80;
const DRAG_THRESHOLD = 12;
const SLIDE_DURATION_MS = 180;

const Actions = styled.View<{ $width: number }>`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  flex-direction: row;
  width: ${({ $width }) => $width}px;
`;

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

type OpenRowState = [openItemId: string | null, setOpenItemId: (itemId: string | null) => void];

const OpenRowContext = createContext<OpenRowState>([null, () => undefined]);

/** At most one `SwipeableRow` among its descendants is open. */
export function SwipeableGroup({ children }: { children: ReactNode }): ReactElement {
  const [openItemId, setOpenItemId] = useState<string | null>(null);
  const state = useMemo((): OpenRowState => [openItemId, setOpenItemId], [openItemId]);
  return <OpenRowContext value={state}>{children}</OpenRowContext>;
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
  const [openItemId, setOpenItemId] = useContext(OpenRowContext);
  const isOpen = openItemId === itemId;
  const width = ACTION_WIDTH * actions.length;
  const offset = useAnimatedNumber(0);
  const [dragStart, setDragStart] = useState<number | null>(null);

  useEffect(() => {
    if (!isOpen) offset.setValue(0);
  }, [isOpen, offset]);

  const closeRow = (): void =>
    animateValue(offset, { to: 0, duration: SLIDE_DURATION_MS }, () => setOpenItemId(null));
  const getOffset = (translationX: number): number =>
    Math.max(-width, Math.min(0, (dragStart ?? 0) + translationX));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(() => {
      setDragStart(isOpen ? -width : 0);
      setOpenItemId(itemId);
    })
    .onUpdate(({ translationX }) => offset.setValue(getOffset(translationX)))
    .onEnd(({ translationX }) => {
      if (getOffset(translationX) > -width / 2) closeRow();
      else animateValue(offset, { to: -width, duration: SLIDE_DURATION_MS });
      setDragStart(null);
    });

  function renderAction({ icon, label, isDestructive, onPress }: SwipeAction): ReactElement {
    const tone = isDestructive ? 'error' : 'info';
    return (
      <Action
        key={label}
        $tone={tone}
        aria-label={label}
        focusable={false}
        onPress={() => {
          setOpenItemId(null);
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
    <View>
      {/* Most rows are never swiped, and their buttons would double what a list renders. */}
      {isOpen && (
        <Actions aria-hidden $width={width}>
          {actions.map(renderAction)}
        </Actions>
      )}
      <GestureDetector gesture={dragGesture}>
        <Animated.View
          style={{ backgroundColor: colors.surface, transform: [{ translateX: offset }] }}
        >
          {children}
          {isOpen && (
            <Pressable
              aria-hidden
              accessible={false}
              style={StyleSheet.absoluteFill}
              onPress={closeRow}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}
