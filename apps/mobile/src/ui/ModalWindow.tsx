import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { Keyboard, Modal, type ModalProps } from 'react-native';

interface ModalWindowProps extends Pick<ModalProps, 'animationType' | 'children' | 'transparent'> {
  title: string;
  onClose: () => void;
}

/**
 * Hidden while another screen, such as an SOS alert, covers its own. iOS would keep it above that screen.
 * Never nest two: asked to dismiss a window that presents another, iOS dismisses only the inner one.
 */
export function ModalWindow({ title, onClose, ...modalProps }: ModalWindowProps): ReactElement {
  const isFocused = useIsFocused();
  // The keyboard of the screen below would cover the window.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal
      {...modalProps}
      statusBarTranslucent
      navigationBarTranslucent
      visible={isFocused}
      aria-label={title}
      onRequestClose={onClose}
    />
  );
}
