import type { ComplaintCluster, QueueBounds, QueueMapQuery, User } from '@civic/contract';
import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies';
import { buildFilteredQuery } from './filters';

/** A web map shows 360 degrees of longitude in this width at zoom 0, and doubles it with each level. */
const WORLD_WIDTH_PX = 256;
const CELL_SIZE_PX = 80;
/** The width of the largest marker, as a fraction of a cell. */
const MARKER_SIZE_CELLS = 0.7;
/** Limits the size of the response for bounds that are larger than a screen. */
const MAX_CELLS_PER_SIDE = 50;
/** More than the cells around the world at the highest zoom, so that each cell has its own number. */
const CELL_NUMBERS_PER_ROW = 10_000_000;

/** Groups every match within the bounds by the cells of a grid. The grid is fixed, so panning keeps the groups. */
export async function selectClusters(
  dependencies: Dependencies,
  official: User,
  request: QueueMapQuery,
): Promise<ComplaintCluster[]> {
  const cellSize = getCellSizeDegrees(request);
  // `offset 0` hides the source of `cellNo`. PostgreSQL would expect a cell for each position, and sort instead of hash.
  const matches = buildFilteredQuery(dependencies, official, request)
    .select([
      'lat',
      'lng',
      'sequenceNo',
      sql`resolved_at is null and due_order < ${dependencies.clock.now()}`.as('isOverdue'),
      sql`floor(lat / ${cellSize}) * ${CELL_NUMBERS_PER_ROW} + floor(lng / ${cellSize})`.as('cellNo'),
    ])
    .offset(sql.lit(0));
  const cells = dependencies.database
    .selectFrom(matches.as('matches'))
    .select([
      sql<number>`avg(lat)`.as('lat'),
      sql<number>`avg(lng)`.as('lng'),
      sql<QueueBounds>`json_build_object(
        'south', min(lat), 'west', min(lng), 'north', max(lat), 'east', max(lng)
      )`.as('bounds'),
      sql<number>`count(*)::integer`.as('complaintCount'),
      sql<number>`count(*) filter (where is_overdue)::integer`.as('overdueCount'),
      sql<string>`min(sequence_no)`.as('sampleSequenceNo'),
    ])
    .groupBy('cellNo');

  const rows = await dependencies.database
    .selectFrom(cells.as('cell'))
    .innerJoin('complaints', 'complaints.sequenceNo', 'cell.sampleSequenceNo')
    .selectAll('cell')
    .select(['id', 'complaintId', 'category'])
    .orderBy('complaintCount', 'desc')
    .orderBy('sampleSequenceNo')
    .execute();
  const clusters = rows.map(({ id, complaintId, category, ...cell }) => ({
    ...cell,
    sampleComplaint: { id, complaintId, category },
  }));
  return mergeOverlappingClusters(clusters, cellSize * MARKER_SIZE_CELLS);
}

/** Clusters on both sides of a cell's edge can be close together. The earlier one absorbs the other and keeps its position. */
function mergeOverlappingClusters(clusters: ComplaintCluster[], minDistanceDegrees: number): ComplaintCluster[] {
  const mergedClusters: ComplaintCluster[] = [];
  for (const cluster of clusters) {
    const target = mergedClusters.find(
      ({ lat, lng }) => Math.hypot(lat - cluster.lat, lng - cluster.lng) < minDistanceDegrees,
    );
    if (!target) {
      mergedClusters.push({ ...cluster });
      continue;
    }
    target.complaintCount += cluster.complaintCount;
    target.overdueCount += cluster.overdueCount;
    target.bounds = {
      south: Math.min(target.bounds.south, cluster.bounds.south),
      west: Math.min(target.bounds.west, cluster.bounds.west),
      north: Math.max(target.bounds.north, cluster.bounds.north),
      east: Math.max(target.bounds.east, cluster.bounds.east),
    };
  }
  return mergedClusters;
}

function getCellSizeDegrees({ south, west, north, east, zoom }: QueueMapQuery): number {
  const degreesPerPixel = 360 / (WORLD_WIDTH_PX * 2 ** zoom);
  return Math.max(CELL_SIZE_PX * degreesPerPixel, Math.max(north - south, east - west) / MAX_CELLS_PER_SIDE);
}
