import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

interface OverlayProps {
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * Draws above the whole app. iOS cannot present one Modal while another is being dismissed, so it
 * gets a window overlay. On Android, Modal gives the back button to the topmost sheet.
 */
export function Overlay({ onRequestClose, children }: OverlayProps): ReactElement {
  const content = <GestureHandlerRootView>{children}</GestureHandlerRootView>;
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{content}</FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}
