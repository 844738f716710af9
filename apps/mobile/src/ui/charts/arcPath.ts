import { arc } from 'd3-shape';

interface ArcShape {
  outerRadius: number;
  thickness: number;
  /** In radians, clockwise from 12 o'clock. */
  startAngle: number;
  endAngle: number;
}

/** Returns the SVG path of an arc with round ends, centred on the origin. */
export function buildArcPath({ thickness, ...shape }: ArcShape): string {
  return arc().cornerRadius(thickness / 2)({ ...shape, innerRadius: shape.outerRadius - thickness }) ?? '';
}
