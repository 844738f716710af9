import {
  assignmentResultListSchema,
  assignRequestSchema,
  bulkAssignRequestSchema,
  complaintClusterListSchema,
  correctionRequestSchema,
  feedPhotoParamsSchema,
  feedPhotoRequestSchema,
  idParamsSchema,
  officerListSchema,
  officerWorkloadListSchema,
  queueCountsSchema,
  queueFiltersSchema,
  queueMapQuerySchema,
  queueQuerySchema,
  staffComplaintPageSchema,
  staffComplaintSchema,
  statusUpdateRequestSchema,
  taskListQuerySchema,
  taskPageSchema,
} from '@civic/contract';
import type { Router } from 'express';
import type { Dependencies } from '../../dependencies';
import { requirePermission, requireRole } from '../../http/authentication';
import { parseRequest } from '../../http/parseRequest';
import { sendJson } from '../../http/sendJson';
import { getComplaintRecord, getReadableComplaint } from '../complaints/queries';
import { setPhotoVisibility } from '../feed/visibility';
import { assignOfficer, assignOfficers } from './assignment';
import { selectClusters } from './clusters';
import { applyCorrection } from './corrections';
import { selectOfficers, selectOfficerWorkloads } from './officers';
import { countQueueViews, selectQueuePage } from './queue';
import { sendExport } from './sendExport';
import { applyStatusUpdate } from './statusUpdate';
import { selectTasks } from './tasks';

export function addStaffComplaintRoutes(router: Router, dependencies: Dependencies): void {
  const { database } = dependencies;

  router.get('/staff/complaints', async (request, response) => {
    const official = await requireRole(dependencies, request, 'official');
    const query = parseRequest(queueQuerySchema, request.query);
    sendJson(response, staffComplaintPageSchema, await selectQueuePage(dependencies, official, query));
  });

  router.get('/staff/complaints/counts', async (request, response) => {
    const official = await requireRole(dependencies, request, 'official');
    const filters = parseRequest(queueFiltersSchema, request.query);
    sendJson(response, queueCountsSchema, await countQueueViews(dependencies, official, filters));
  });

  router.get('/staff/complaints/map', async (request, response) => {
    const official = await requireRole(dependencies, request, 'official');
    const items = await selectClusters(dependencies, official, parseRequest(queueMapQuerySchema, request.query));
    sendJson(response, complaintClusterListSchema, { items, nextCursor: null });
  });

  router.get('/staff/complaints/export', async (request, response) => {
    const actor = await requirePermission(dependencies, request, 'assignComplaints');
    await sendExport(dependencies, actor, parseRequest(queueFiltersSchema, request.query), response);
  });

  router.get('/staff/complaints/officers', async (request, response) => {
    await requirePermission(dependencies, request, 'assignComplaints');
    sendJson(response, officerWorkloadListSchema, { items: await selectOfficerWorkloads(database), nextCursor: null });
  });

  router.post('/staff/complaints/assignments', async (request, response) => {
    const actor = await requirePermission(dependencies, request, 'assignComplaints');
    const { assignments } = parseRequest(bulkAssignRequestSchema, request.body);
    const items = await assignOfficers(dependencies, actor, assignments);
    sendJson(response, assignmentResultListSchema, { items, nextCursor: null });
  });

  router.get('/staff/complaints/:id', async (request, response) => {
    const official = await requireRole(dependencies, request, 'official');
    const { id } = parseRequest(idParamsSchema, request.params);
    sendJson(response, staffComplaintSchema, await getReadableComplaint(database, official, id));
  });

  router.get('/staff/complaints/:id/officers', async (request, response) => {
    await requirePermission(dependencies, request, 'assignComplaints');
    const { id } = parseRequest(idParamsSchema, request.params);
    sendJson(response, officerListSchema, { items: await selectOfficers(database, id), nextCursor: null });
  });

  router.post('/staff/complaints/:id/assign', async (request, response) => {
    const actor = await requirePermission(dependencies, request, 'assignComplaints');
    const { id } = parseRequest(idParamsSchema, request.params);
    await assignOfficer(dependencies, actor, { id, ...parseRequest(assignRequestSchema, request.body) });
    sendJson(response, staffComplaintSchema, await getComplaintRecord(database, id));
  });

  router.post('/staff/complaints/:id/correct', async (request, response) => {
    const actor = await requirePermission(dependencies, request, 'assignComplaints');
    const { id } = parseRequest(idParamsSchema, request.params);
    await applyCorrection(dependencies, actor, id, parseRequest(correctionRequestSchema, request.body));
    sendJson(response, staffComplaintSchema, await getComplaintRecord(database, id));
  });

  router.put('/staff/complaints/:id/feed-photos/:photoId', async (request, response) => {
    const actor = await requirePermission(dependencies, request, 'assignComplaints');
    const { id, photoId } = parseRequest(feedPhotoParamsSchema, request.params);
    const { isHidden } = parseRequest(feedPhotoRequestSchema, request.body);
    await setPhotoVisibility(dependencies, actor, id, { photoId, isHidden });
    sendJson(response, staffComplaintSchema, await getComplaintRecord(database, id));
  });

  router.post('/staff/complaints/:id/status', async (request, response) => {
    const actor = await requireRole(dependencies, request, 'official');
    const { id } = parseRequest(idParamsSchema, request.params);
    const update = parseRequest(statusUpdateRequestSchema, request.body);
    sendJson(response, staffComplaintSchema, await applyStatusUpdate(dependencies, actor, id, update));
  });

  router.get('/staff/tasks', async (request, response) => {
    const official = await requireRole(dependencies, request, 'official');
    const query = parseRequest(taskListQuerySchema, request.query);
    sendJson(response, taskPageSchema, await selectTasks(database, official.uid, query));
  });
}
