import { CloseButton, Group, Text, Title } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { type PropsWithChildren, type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import classes from './SidePanel.module.css';
import { useRestoreFocus } from './useRestoreFocus';

/** Matches the elements that have their own use for Escape. */
const ESCAPE_HANDLER_SELECTOR = '[role="dialog"], input:focus:not([type="checkbox"])';

interface SidePanelProps {
  label: string;
  header?: ReactNode;
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A non-modal panel. It takes focus when it opens, closes on Escape and then restores focus. */
export function SidePanel({ label, header, footer, onClose, children }: SidePanelProps): ReactElement {
  const panelRef = useRef<HTMLElement>(null);
  useRestoreFocus();
  useEffect(() => {
    panelRef.current?.focus();
  }, []);

  function closeOnEscape(event: KeyboardEvent): void {
    if (event.key === 'Escape' && !document.querySelector(ESCAPE_HANDLER_SELECTOR)) onClose();
  }
  // The capture phase runs before an open dialog has removed itself.
  useWindowEvent('keydown', closeOnEscape, { capture: true });

  return (
    <section ref={panelRef} aria-label={label} tabIndex={-1} className={classes.panel}>
      <div className={classes.header}>
        <div>{header}</div>
        <CloseButton aria-label="Close details" onClick={onClose} />
      </div>
      <div className={classes.body}>{children}</div>
      <div className={classes.footer}>{footer}</div>
    </section>
  );
}

/** `children` follow the title on its line. */
export function PanelHeading({
  caption,
  title,
  children,
}: PropsWithChildren<{ caption: ReactNode; title: string }>): ReactElement {
  return (
    <>
      <Text size="sm" c="dimmed">
        {caption}
      </Text>
      <Group gap="sm">
        <Title order={2}>{title}</Title>
        {children}
      </Group>
    </>
  );
}
