import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Animated, Keyboard, KeyboardAvoidingView, ScrollView } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Column, Fill, Row } from '../components/layout';
import { animateValue, useAnimatedNumber } from '../components/motion';
import { useGuardedPress } from '../components/useGuardedPress';
import { translate } from '../translations/translate';
import { Overlay } from './Overlay';

const INITIAL_OFFSET = 320;
const CLOSE_DRAG_DISTANCE = 90;
const MIN_BOTTOM_PADDING = 12;
const SLIDE_TO_REST = { to: 0, duration: 200 };
const CONTAINER_STYLE = { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' } as const;
const SLIDER_STYLE = { flexShrink: 1, width: '100%', maxWidth: 640, alignSelf: 'center' } as const;

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 4, gap: 12 };

const Backdrop = styled.Pressable`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
  background-color: ${({ theme }) => theme.colors.backdrop};
`;

const Panel = styled.View<{ $bottomPadding: number }>`
  flex-shrink: 1;
  padding-bottom: ${({ $bottomPadding }) => $bottomPadding}px;
  border-top-left-radius: ${({ theme }) => theme.radii.sheet}px;
  border-top-right-radius: ${({ theme }) => theme.radii.sheet}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const TitleArea = styled.View`
  padding: 8px 16px 4px;
`;

const Handle = styled.View`
  width: 38px;
  height: 4px;
  align-self: center;
  border-radius: 2px;
  background-color: ${({ theme }) => theme.colors.border};
`;

const TitleRow = styled(Row)`
  min-height: ${({ theme }) => theme.minTargetSize}px;
`;

const Footer = styled(Column)`
  padding: 8px 16px 0;
`;

export interface SheetProps {
  title: string;
  /** Called for the backdrop, a downward drag, the back button and, by default, Cancel. */
  onClose: () => void;
  /** Replaces the Cancel button beside the title. `null` leaves it out. */
  titleAction?: ReactNode;
  /** Stays in view below the content, above the keyboard. */
  footer?: ReactNode;
  /** Pass false if `children` holds its own scrolling list. */
  isScrollable?: boolean;
  children?: ReactNode;
}

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet({
  title,
  onClose,
  titleAction,
  footer,
  isScrollable = true,
  children,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomPadding = Math.max(insets.bottom, MIN_BOTTOM_PADDING);
  const pressBackdrop = useGuardedPress('backdrop', () => onClose());
  // Mounted at its resting position, so that a dropped animation cannot leave it half hidden.
  const offset = useAnimatedNumber(0);
  const slideStyle = { transform: [{ translateY: offset }] };
  useLayoutEffect(() => animateValue(offset, { ...SLIDE_TO_REST, from: INITIAL_OFFSET }), [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(10)
    .onUpdate(({ translationY }) => offset.setValue(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      animateValue(offset, SLIDE_TO_REST);
      if (translationY > CLOSE_DRAG_DISTANCE) onClose();
    });

  return (
    <>
      <KeyboardDismissal />
      <Overlay onRequestClose={onClose}>
        <Backdrop aria-hidden accessible={false} onPress={pressBackdrop} />
        <KeyboardAvoidingView
          behavior="padding"
          // The keyboard covers the bottom inset.
          keyboardVerticalOffset={MIN_BOTTOM_PADDING - bottomPadding}
          style={[
            CONTAINER_STYLE,
            { paddingTop: insets.top + 8, paddingLeft: insets.left, paddingRight: insets.right },
          ]}
        >
          <Animated.View style={[SLIDER_STYLE, slideStyle]}>
            <Panel
              $bottomPadding={bottomPadding}
              aria-modal
              onAccessibilityEscape={onClose}
              testID="sheet"
            >
              <GestureDetector gesture={dragGesture}>
                <TitleArea collapsable={false}>
                  <Handle />
                  <TitleRow>
                    <Fill>
                      <AppText role="heading" variant="title" maxFontSizeMultiplier={1.4}>
                        {title}
                      </AppText>
                    </Fill>
                    {titleAction === undefined ? (
                      <Button variant="link" label={translate('common.cancel')} onPress={onClose} />
                    ) : (
                      titleAction
                    )}
                  </TitleRow>
                </TitleArea>
              </GestureDetector>
              {isScrollable ? (
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={CONTENT_STYLE}
                >
                  {children}
                </ScrollView>
              ) : (
                children
              )}
              {!!footer && <Footer>{footer}</Footer>}
            </Panel>
          </Animated.View>
        </KeyboardAvoidingView>
      </Overlay>
    </>
  );
}

// A keyboard that is already open would cover the sheet. As an earlier sibling of the content, this
// runs before a field inside the sheet takes the focus.
function KeyboardDismissal(): null {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return null;
}
