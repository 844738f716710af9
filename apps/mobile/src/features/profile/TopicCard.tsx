import type { ReactElement } from 'react';
import { Card } from '../../ui/Card';
import { IconTile, type IconTileProps } from '../../ui/IconTile';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';

export function TopicCard({
  title,
  text,
  ...tileProps
}: IconTileProps & { title: string; text: string }): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <IconTile size={36} {...tileProps} />
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
      </Row>
      <Text color="textMuted">{text}</Text>
    </Card>
  );
}
