import type { Tone } from '@civic/theme';
import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { Column } from './layout';
import { useToneColors } from './theme';

export interface IconTileProps {
  icon: Icon;
  tone: Tone;
  size?: number;
}

export function IconTile({ icon: TileIcon, tone, size = 44 }: IconTileProps): ReactElement {
  const { foreground, background } = useToneColors(tone);
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size * 0.32, backgroundColor: background }}
    >
      <TileIcon size={Math.round(size * 0.55)} weight="duotone" color={foreground} />
    </Column>
  );
}
