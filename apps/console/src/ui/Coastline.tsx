import { coastline } from '@civic/theme';
import type { ReactElement } from 'react';

export function Coastline(): ReactElement {
  return (
    <svg viewBox={`0 0 ${coastline.width} ${coastline.height}`} width="100%" aria-hidden>
      {coastline.paths.map(({ name, fill, d }) => (
        <path key={name} fill={fill} d={d} />
      ))}
    </svg>
  );
}
