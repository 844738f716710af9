import { Box, Button, Flex } from '@mantine/core';
import { type ReactElement, useRef } from 'react';
import { Outlet } from 'react-router';
import { SosBanners } from '../sos/live/SosBanners';
import { SosFeedProvider } from '../sos/live/SosFeedProvider';
import classes from './ConsoleLayout.module.css';
import { Sidebar } from './Sidebar';

/** Narrower windows scroll horizontally. */
const MIN_LAYOUT_WIDTH_PX = 1000;

export function ConsoleLayout(): ReactElement {
  const skipTargetRef = useRef<HTMLDivElement>(null);

  return (
    <SosFeedProvider>
      <Flex h="100%" miw={MIN_LAYOUT_WIDTH_PX}>
        <Button className={classes.skipButton} onClick={() => skipTargetRef.current?.focus()}>
          Skip to the page
        </Button>
        <Sidebar />
        <Flex component="main" direction="column" flex={1} miw={0}>
          <div ref={skipTargetRef} tabIndex={-1} />
          <SosBanners />
          <Box flex={1} mih={0}>
            <Outlet />
          </Box>
        </Flex>
      </Flex>
    </SosFeedProvider>
  );
}
