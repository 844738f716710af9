import { Group, Modal, type ModalRootProps, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useRestoreFocus } from './useRestoreFocus';

/** Keeps a tall dialog clear of the SOS banners, which are drawn above it. */
const Y_OFFSET = 'calc(max(5dvh, var(--sos-banners-height, 0px) + 8px))';

interface DialogProps extends Pick<ModalRootProps, 'size' | 'closeOnClickOutside' | 'onClose' | 'children'> {
  title: string;
  subtitle?: string;
}

/** A modal dialog that is open while it is mounted. */
export function Dialog({ title, subtitle, children, ...modalProps }: DialogProps): ReactElement {
  useRestoreFocus();
  return (
    <Modal.Root opened centered radius="lg" padding="xl" yOffset={Y_OFFSET} {...modalProps}>
      <Modal.Overlay />
      <Modal.Content>
        <Group p="xl" pb={0} align="flex-start" wrap="nowrap">
          <div>
            <Modal.Title>{title}</Modal.Title>
            {subtitle && <Text c="dimmed">{subtitle}</Text>}
          </div>
          <Modal.CloseButton aria-label="Close" />
        </Group>
        <Modal.Body pt="lg">{children}</Modal.Body>
      </Modal.Content>
    </Modal.Root>
  );
}
