import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

export interface FullScreenModalProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Open while it is mounted. On Android a modal is a separate window, which needs its own gesture root. */
export function FullScreenModal({ title, onClose, children }: FullScreenModalProps): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView onAccessibilityEscape={onClose}>{children}</GestureHandlerRootView>
    </Modal>
  );
}
