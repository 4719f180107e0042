import { useState, type ReactElement, type ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import { playKeyHaptic } from '../../../components/feedback';
import { Icon } from '../../../components/Icon';
import { Card, Row } from '../../../components/layout';

const ItemRow = styled(Row)<{ $isFirst: boolean; $isDragged: boolean }>`
  z-index: ${({ $isDragged }) => ($isDragged ? 1 : 0)};
  border-top-width: ${({ $isFirst }) => ($isFirst ? 0 : 1)}px;
  border-color: ${({ theme }) => theme.colors.divider};
  background-color: ${({ theme, $isDragged }) => theme.colors[$isDragged ? 'accentTint' : 'surface']};
`;

const Handle = styled.View`
  width: ${({ theme }) => theme.minTargetSize}px;
  align-self: stretch;
  align-items: center;
  justify-content: center;
`;

interface ReorderableListProps {
  keys: readonly string[];
  renderRow: (index: number) => ReactNode;
  onMove: (fromIndex: number, toIndex: number) => void;
}

/** Rows that move by their handle. Screen readers skip it, so a row needs buttons that move it too. */
export function ReorderableList({ keys, renderRow, onMove }: ReorderableListProps): ReactElement {
  const [listHeight, setListHeight] = useState(1);
  const [drag, setDrag] = useState<{ index: number; distance: number } | null>(null);
  const rowHeight = listHeight / keys.length;

  /** The row's fractional index after it has moved by `distance`, within the list. */
  function getPosition(index: number, distance: number): number {
    return Math.min(keys.length - 1, Math.max(0, index + distance / rowHeight));
  }

  function getOffset(index: number): number {
    if (!drag) return 0;
    const position = getPosition(drag.index, drag.distance);
    if (index === drag.index) return (position - index) * rowHeight;
    if (index > drag.index) return index <= Math.round(position) ? -rowHeight : 0;
    return index >= Math.round(position) ? rowHeight : 0;
  }

  return (
    <Card testID="seats" onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}>
      {keys.map((key, index) => {
        // It activates on touch, before the surrounding ScrollView can claim the gesture.
        const dragGesture = Gesture.Pan()
          .runOnJS(true)
          .minDistance(0)
          .onStart(playKeyHaptic)
          .onUpdate(({ translationY }) => setDrag({ index, distance: translationY }))
          .onEnd(({ translationY }, isCompleted) => {
            const toIndex = Math.round(getPosition(index, translationY));
            if (isCompleted && toIndex !== index) onMove(index, toIndex);
          })
          .onFinalize(() => setDrag(null));
        return (
          <ItemRow
            key={key}
            $gap={0}
            $isFirst={index === 0}
            $isDragged={index === drag?.index}
            style={{ transform: [{ translateY: getOffset(index) }] }}
          >
            <GestureDetector gesture={dragGesture}>
              <Handle aria-hidden collapsable={false} testID="dragHandle">
                <Icon name="drag-vertical" color="borderStrong" />
              </Handle>
            </GestureDetector>
            {renderRow(index)}
          </ItemRow>
        );
      })}
    </Card>
  );
}
