import { spacing } from '@civic/theme';
import { Children, type ReactElement, type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Column, Row } from './layout';
import { useIsSingleColumnWindow } from './windowSize';

interface GridProps {
  columnCount: number;
  /** At 100% text size. A narrow screen or large text gets fewer columns. */
  minColumnWidth: number;
  children: ReactNode;
}

/** Lays its children out in rows of equal cells. Give a child `flexGrow: 1` to fill the height of its row. */
export function Grid({ columnCount: maxColumnCount, minColumnWidth, children }: GridProps): ReactElement {
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth - 2 * spacing.lg);
  const fittingColumnCount = Math.floor((width + spacing.md) / (minColumnWidth * fontScale + spacing.md));
  const columnCount = useIsSingleColumnWindow() ? 1 : Math.max(1, Math.min(maxColumnCount, fittingColumnCount));
  const cells = Children.toArray(children);

  return (
    // A hidden screen reports a width of 0.
    <Column gap="md" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      {Array.from({ length: Math.ceil(cells.length / columnCount) }, (_row, rowIndex) => (
        <Row key={rowIndex} gap="md" align="stretch">
          {Array.from({ length: columnCount }, (_cell, columnIndex) => (
            <Column key={columnIndex} isFlexible>
              {cells[rowIndex * columnCount + columnIndex]}
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}
