import { type Area, SEA_POLYGON } from '@civic/contract/phone';
import { Delaunay } from 'd3-delaunay';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../ui/theme';
import { projectToPlane, type Viewport } from './viewport';

/** Half the side of the square, around the city centre, that the area cells fill. */
const PLANE_EXTENT_M = 90_000;
const SEA_PATH = `M${SEA_POLYGON.map(projectToPlane)
  .map(({ x, y }) => `${x},${y}`)
  .join('L')}Z`;

interface SchematicTerrainProps {
  viewport: Viewport;
  areas: readonly Area[];
  highlightedArea: Area | null;
}

/** Draws the sea, and for each area the cell of points that are nearest to its centre. */
export function SchematicTerrain({ viewport, areas, highlightedArea }: SchematicTerrainProps): ReactElement {
  const colors = useColors();
  const { center, metresPerPoint, width, height } = viewport;
  const cellPaths = useMemo(() => buildCellPaths(areas), [areas]);
  const [widthM, heightM] = [width * metresPerPoint, height * metresPerPoint];

  return (
    <Svg
      style={StyleSheet.absoluteFill}
      width={width}
      height={height}
      viewBox={`${center.x - widthM / 2} ${center.y - heightM / 2} ${widthM} ${heightM}`}
    >
      {highlightedArea && <Path d={cellPaths[areas.indexOf(highlightedArea)]} fill={colors.mapSelection} />}
      <Path
        d={cellPaths.join('')}
        fill="none"
        stroke={colors.mapBoundary}
        strokeWidth={3 * metresPerPoint}
        strokeLinejoin="round"
      />
      <Path
        d={SEA_PATH}
        fill="none"
        stroke={colors.mapBeach}
        strokeWidth={16 * metresPerPoint}
        strokeLinejoin="round"
      />
      <Path d={SEA_PATH} fill={colors.mapSea} />
    </Svg>
  );
}

function buildCellPaths(areas: readonly Area[]): string[] {
  if (areas.length === 0) return [];
  const triangulation = Delaunay.from(
    areas.map(projectToPlane),
    ({ x }) => x,
    ({ y }) => y,
  );
  const voronoi = triangulation.voronoi([-PLANE_EXTENT_M, -PLANE_EXTENT_M, PLANE_EXTENT_M, PLANE_EXTENT_M]);
  return areas.map((_area, index) => voronoi.renderCell(index));
}
