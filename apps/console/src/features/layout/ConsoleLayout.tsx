import { Box, Flex } from '@mantine/core';
import type { ReactElement } from 'react';
import { Outlet } from 'react-router';
import { SosBanners } from '../sos/live/SosBanners';
import { SosFeedProvider } from '../sos/live/SosFeedProvider';
import { Sidebar } from './Sidebar';

/** Narrower windows scroll horizontally. */
const MIN_LAYOUT_WIDTH_PX = 1000;

export function ConsoleLayout(): ReactElement {
  return (
    <SosFeedProvider>
      <Flex h="100%" miw={MIN_LAYOUT_WIDTH_PX}>
        <Sidebar />
        <Flex component="main" direction="column" flex={1} miw={0}>
          <SosBanners />
          <Box flex={1} mih={0}>
            <Outlet />
          </Box>
        </Flex>
      </Flex>
    </SosFeedProvider>
  );
}
