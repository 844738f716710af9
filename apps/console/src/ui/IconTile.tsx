import type { Tone } from '@civic/theme';
import { Center } from '@mantine/core';
import type { Icon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { getToneStyle } from './cssVariables';

interface IconTileProps {
  icon: Icon;
  /** In pixels. */
  size: number;
  tone?: Tone;
}

export function IconTile({ icon: TileIcon, size, tone = 'primary' }: IconTileProps): ReactElement {
  return (
    <Center w={size} h={size} flex="none" bdrs="28%" style={getToneStyle(tone)}>
      <TileIcon size={size * 0.57} weight="duotone" />
    </Center>
  );
}
