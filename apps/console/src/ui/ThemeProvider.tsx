import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { IconContext, type IconProps } from '@phosphor-icons/react';
import type { PropsWithChildren, ReactElement } from 'react';
import { resolveCssVariables } from './cssVariables';
import { theme } from './theme';

// Every icon is beside text or inside a labelled control.
const ICON_DEFAULTS: IconProps = { size: 18, 'aria-hidden': true, style: { flexShrink: 0 } };

const TOAST_WIDTH = 440;
/** The minimum width of `SidePanel`, plus a gap. */
const TOAST_MIN_RIGHT_OFFSET = 362;
/** The toast's centre. In a narrow window it moves left, so that it does not cover the side panel's buttons. */
const TOAST_LEFT = `min(50%, 100% - ${TOAST_MIN_RIGHT_OFFSET + TOAST_WIDTH / 2}px)`;

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  return (
    <MantineProvider theme={theme} cssVariablesResolver={resolveCssVariables} defaultColorScheme="auto">
      <IconContext value={ICON_DEFAULTS}>
        <Notifications position="bottom-center" containerWidth={TOAST_WIDTH} style={{ left: TOAST_LEFT }} />
        {children}
      </IconContext>
    </MantineProvider>
  );
}
