import { spacing } from '@civic/theme';
import type { ReactElement, ReactNode } from 'react';
import { IconTile, type IconTileProps } from './IconTile';
import { Column, Row } from './layout';
import { Text } from './Text';
import { NARROW_WINDOW_WIDTH, useIsNarrowWindow, useTextColumnStyle } from './windowSize';

const MIN_TEXT_WIDTH = 80;
/** With very large text, a long word does not fit between the tile and `trailing`. */
const MIN_THREE_COLUMN_WIDTH = 200;

interface TileRowProps extends IconTileProps {
  title: string;
  description?: string;
  trailing?: ReactNode;
  /** For a badge or a text link. In a narrow window the tile is hidden, so that the text keeps its width. */
  isTrailingWide?: boolean;
}

export function TileRow({ title, description, trailing, isTrailingWide, ...tileProps }: TileRowProps): ReactElement {
  const textColumnStyle = useTextColumnStyle(MIN_TEXT_WIDTH);
  const canShowTile = !useIsNarrowWindow(isTrailingWide ? NARROW_WINDOW_WIDTH : MIN_THREE_COLUMN_WIDTH) || !trailing;

  return (
    <Row gap="md">
      {canShowTile && <IconTile {...tileProps} />}
      <Row isFlexible canWrap style={{ columnGap: spacing.md, rowGap: spacing.xs }}>
        <Column style={textColumnStyle}>
          <Text variant="bodyStrong">{title}</Text>
          {description !== undefined && (
            <Text variant="caption" color="textMuted">
              {description}
            </Text>
          )}
        </Column>
        {trailing}
      </Row>
    </Row>
  );
}
