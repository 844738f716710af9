import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ModalWindow } from './ModalWindow';

export interface FullScreenModalProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Open while it is mounted. On Android a modal is a separate window, which needs its own gesture root. */
export function FullScreenModal({ children, ...windowProps }: FullScreenModalProps): ReactElement {
  return (
    <ModalWindow {...windowProps} animationType="fade">
      <GestureHandlerRootView onAccessibilityEscape={windowProps.onClose}>{children}</GestureHandlerRootView>
    </ModalWindow>
  );
}
