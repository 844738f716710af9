import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { IconContext, type IconProps } from '@phosphor-icons/react';
import type { PropsWithChildren, ReactElement } from 'react';
import { resolveCssVariables } from './cssVariables';
import { theme } from './theme';

// Every icon is beside text or inside a labelled control.
const ICON_DEFAULTS: IconProps = { size: 18, 'aria-hidden': true, style: { flexShrink: 0 } };

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  return (
    <MantineProvider theme={theme} cssVariablesResolver={resolveCssVariables} defaultColorScheme="auto">
      <IconContext value={ICON_DEFAULTS}>
        <Notifications position="bottom-center" containerWidth={440} />
        {children}
      </IconContext>
    </MantineProvider>
  );
}
