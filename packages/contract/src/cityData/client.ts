import * as z from 'zod';
import { type Connection, sendRequest } from '../http/connection';
import { hasErrorCode } from '../http/errors';
import type { Page } from '../http/pagination';
import {
  type CityFigures,
  cityFiguresSchema,
  type LightingRequest,
  type RevenueInput,
  type RevenueRequest,
} from './figures';
import {
  type BinOfficer,
  binOfficerListSchema,
  type CityListQuery,
  type CityRecord,
  type CityRecordPage,
  type CityResource,
  createCityPageSchema,
} from './resources';

export function listCityRecords<Row extends CityRecord>(
  connection: Connection,
  { path, recordSchema }: CityResource<Row, unknown>,
  query: CityListQuery = {},
): Promise<CityRecordPage<Row>> {
  return sendRequest(connection, { method: 'GET', path, query }, createCityPageSchema(recordSchema));
}

export function getCityRecord<Row extends CityRecord>(
  connection: Connection,
  { path, recordSchema }: CityResource<Row, unknown>,
  id: string,
): Promise<Row> {
  return sendRequest(connection, { method: 'GET', path: `${path}/${encodeURIComponent(id)}` }, recordSchema);
}

export function createCityRecord<Row extends CityRecord, Input extends object>(
  connection: Connection,
  { path, recordSchema }: CityResource<Row, Input>,
  input: Input,
): Promise<Row> {
  return sendRequest(connection, { method: 'POST', path, body: input }, recordSchema);
}

/** Whether a change was refused because someone else changed the same record or figure first. */
export function isEditConflictError(error: unknown): boolean {
  return hasErrorCode(error, 'editConflict');
}

/** Rejects with an edit conflict if the record has changed since `version` was read. */
export function updateCityRecord<Row extends CityRecord, Input extends object>(
  connection: Connection,
  { path, recordSchema }: CityResource<Row, Input>,
  { id, version }: CityRecord,
  input: Input,
): Promise<Row> {
  const body = { ...input, version };
  return sendRequest(connection, { method: 'PUT', path: `${path}/${encodeURIComponent(id)}`, body }, recordSchema);
}

export function setCityRecordActive<Row extends CityRecord>(
  connection: Connection,
  resource: CityResource<Row, unknown>,
  { id, active }: { id: string; active: boolean },
): Promise<Row> {
  const path = `${resource.path}/${encodeURIComponent(id)}/active`;
  return sendRequest(connection, { method: 'PUT', path, body: { active } }, resource.recordSchema);
}

/** Lists the active officials by name. */
export function listBinOfficers(connection: Connection): Promise<Page<BinOfficer>> {
  return sendRequest(connection, { method: 'GET', path: '/staff/bin-officers' }, binOfficerListSchema);
}

export function getCityFigures(connection: Connection): Promise<CityFigures> {
  return sendRequest(connection, { method: 'GET', path: '/staff/city-figures' }, cityFiguresSchema);
}

export function saveRevenueFigure(connection: Connection, body: RevenueRequest): Promise<void> {
  return sendRequest(connection, { method: 'PUT', path: '/staff/city-figures/revenue', body }, z.void());
}

export function deleteRevenueFigure(connection: Connection, query: RevenueInput): Promise<void> {
  return sendRequest(connection, { method: 'DELETE', path: '/staff/city-figures/revenue', query }, z.void());
}

export function saveLightingFigures(connection: Connection, body: LightingRequest): Promise<void> {
  return sendRequest(connection, { method: 'PUT', path: '/staff/city-figures/street-lighting', body }, z.void());
}
