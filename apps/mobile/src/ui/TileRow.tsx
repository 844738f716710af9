import { spacing } from '@civic/theme';
import type { ReactElement, ReactNode } from 'react';
import { IconTile, type IconTileProps } from './IconTile';
import { Column, Row } from './layout';
import { Text } from './Text';
import { useIsNarrowWindow, useIsSingleColumnWindow, useTextColumnStyle } from './windowSize';

const MIN_TEXT_WIDTH = 80;
/** In a single-column window, this leaves room for an icon beside the text, and moves a badge or a link below it. */
const MIN_LARGE_TEXT_WIDTH = 110;

interface TileRowProps extends IconTileProps {
  title: string;
  description?: string;
  trailing?: ReactNode;
  /** For a badge or a text link. In a narrow window the tile is hidden, so that the text keeps its width. */
  isTrailingWide?: boolean;
}

export function TileRow({ title, description, trailing, isTrailingWide, ...tileProps }: TileRowProps): ReactElement {
  const isNarrowWindow = useIsNarrowWindow();
  const isSingleColumn = useIsSingleColumnWindow();
  const textColumnStyle = useTextColumnStyle(isSingleColumn ? MIN_LARGE_TEXT_WIDTH : MIN_TEXT_WIDTH);
  const canShowTile = !isSingleColumn && !(isTrailingWide && isNarrowWindow);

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
