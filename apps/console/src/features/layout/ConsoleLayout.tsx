import { Box, Flex } from '@mantine/core';
import type { ReactElement } from 'react';
import { Outlet } from 'react-router';
import { Sidebar } from './Sidebar';

/** Narrower windows scroll horizontally. */
const MIN_LAYOUT_WIDTH_PX = 1000;

export function ConsoleLayout(): ReactElement {
  return (
    <Flex h="100%" miw={MIN_LAYOUT_WIDTH_PX}>
      <Sidebar />
      <Box component="main" flex={1} miw={0}>
        <Outlet />
      </Box>
    </Flex>
  );
}
