import type { ColorName } from '@civic/theme';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { Entrance } from '../Entrance';
import type { ChartPoint } from './chartData';

/** Each point takes an equal share of the width. */
export interface SeriesPlotProps {
  points: readonly ChartPoint[];
  color: ColorName;
  height: number;
  /** The value at the top edge. The default is the largest value. */
  maxValue?: number;
  selectedIndex?: number;
}

/** An SVG canvas as wide as its parent. Screen readers skip it, so the caller also gives its figures as text. */
export function Plot({
  height,
  renderShapes,
}: {
  height: number;
  renderShapes: (width: number) => ReactNode;
}): ReactElement {
  const [width, setWidth] = useState(0);

  return (
    // A hidden screen reports a width of 0.
    <View
      aria-hidden
      style={{ height, pointerEvents: 'none' }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      {width > 0 && (
        <Entrance effect="scale">
          <Svg width={width} height={height}>
            {renderShapes(width)}
          </Svg>
        </Entrance>
      )}
    </View>
  );
}
