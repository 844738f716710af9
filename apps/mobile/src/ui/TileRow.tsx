import type { ReactElement, ReactNode } from 'react';
import { IconTile, type IconTileProps } from './IconTile';
import { Column, Row } from './layout';
import { Text } from './Text';

interface TileRowProps extends IconTileProps {
  title: string;
  description?: string;
  trailing?: ReactNode;
}

export function TileRow({ title, description, trailing, ...tileProps }: TileRowProps): ReactElement {
  return (
    <Row gap="md">
      <IconTile {...tileProps} />
      <Column isFlexible>
        <Text variant="bodyStrong">{title}</Text>
        {description !== undefined && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
      </Column>
      {trailing}
    </Row>
  );
}
