import { type Coordinates, type CreateComplaintRequest, isNearBin } from '@civic/contract';
import type { Database } from '../../database/connection';
import { createInputError } from '../../http/RequestError';
import { getBinByCode } from '../bins/queries';
import { buildAddress, findAddress, findAddressInWard } from '../city/geocoding';
import { findArea } from '../city/queries';
import type { ComplaintRow } from './tables';

/** Returns the columns whose source depends on the complaint's kind. */
export async function buildKindColumns(
  database: Database,
  request: CreateComplaintRequest,
): Promise<Coordinates & Partial<Omit<ComplaintRow, 'sequenceNo' | 'dueOrder' | 'searchVector'>>> {
  switch (request.kind) {
    case 'issue':
    case 'request':
      return { lat: request.lat, lng: request.lng, ...(await findAddress(database, request)) };
    case 'sanitation': {
      const { lat, lng, name, mobile, areaId, landmark } = request;
      const area = await findArea(database, areaId);
      if (!area) throw createInputError({ areaId: 'unknownArea' });
      return { lat, lng, name, mobile, landmark: landmark || null, ...buildAddress(area) };
    }
    case 'bin': {
      const bin = await getBinByCode(database, request.qrPayload);
      const reportedPosition = { lat: request.lat ?? bin.lat, lng: request.lng ?? bin.lng };
      const { lat, lng } = isNearBin(reportedPosition, bin) ? reportedPosition : bin;
      return { lat, lng, binId: bin.id, wardNo: bin.wardNo, ...(await findAddressInWard(database, bin, bin.wardNo)) };
    }
  }
}
