import { area, curveMonotoneX } from 'd3-shape';
import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { useColors } from '../theme';
import { type ChartPoint, getScaleMaximum } from './chartData';
import { Plot, type SeriesPlotProps } from './Plot';

const LINE_WIDTH = 3;
const DOT_RADIUS = 5;
const AREA_OPACITY = 0.16;

export function AreaPlot({
  points,
  color,
  height,
  maxValue = getScaleMaximum(points),
  selectedIndex = -1,
}: SeriesPlotProps): ReactElement {
  const colors = useColors();
  const selectedValue = points[selectedIndex]?.value ?? null;

  /** Stays half a line inside the edges, which would clip the line. */
  function getY(value: number): number {
    return LINE_WIDTH / 2 + (height - LINE_WIDTH) * (1 - value / maxValue);
  }

  function renderCurve(width: number): ReactElement {
    const bandWidth = width / points.length;
    const buildAreaPath = area<ChartPoint>()
      .defined(({ value }) => value !== null)
      .x((_point, index) => (index + 0.5) * bandWidth)
      .y0(height)
      .y1(({ value }) => getY(value ?? 0))
      .curve(curveMonotoneX);
    const buildLinePath = buildAreaPath.lineY1();

    return (
      <>
        <Path d={buildAreaPath(points) ?? ''} fill={colors[color]} fillOpacity={AREA_OPACITY} />
        {/* The round cap draws a point that has no neighbour as a dot. */}
        <Path
          d={buildLinePath(points) ?? ''}
          fill="none"
          strokeLinecap="round"
          stroke={colors[color]}
          strokeWidth={LINE_WIDTH}
        />
        {selectedValue !== null && (
          <Circle cx={(selectedIndex + 0.5) * bandWidth} cy={getY(selectedValue)} r={DOT_RADIUS} fill={colors[color]} />
        )}
      </>
    );
  }

  return <Plot height={height} renderShapes={renderCurve} />;
}
