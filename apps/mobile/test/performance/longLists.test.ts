/** @isolated Changes the mock of React Native's layout method. */
import {
  createHealthUpdate,
  getMaxQuarantineStart,
  getThumbnailUrl,
  listNotifications,
  listTasks,
} from '@civic/contract';
import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { View } from 'react-native';
import { createCitizen, createOfficer, listServerComplaints, reportIssue } from '../support/api';
import { assignToOfficer } from '../support/assignment';
import { replaceResponse } from '../support/cityInformation';
import { createFakeDevice } from '../support/fakeDevice';
import { buildPoiGrid } from '../support/pois';
import { renderSignedInApp } from '../support/renderApp';

const ITEM_COUNT = 1_000;
const MAX_MOUNTED_ROW_COUNT = 100;
const [LIST_HEIGHT, CELL_HEIGHT] = [700, 150];

let citizen, officer;

beforeAll(async () => {
  [citizen, officer] = await Promise.all([createCitizen(), createOfficer()]);
  await assignToOfficer(await reportIssue(citizen), officer);
  // Jest has no layout. FlashList measures its own view and each cell, which has an `index`.
  View.prototype.measureLayout.mockImplementation(function measureLayout(_ancestor, onSuccess) {
    onSuccess(0, 0, 390, this.props.index === undefined ? LIST_HEIGHT : CELL_HEIGHT);
  });
});

function repeatItem(item) {
  return Array.from({ length: ITEM_COUNT }, () => {
    const id = crypto.randomUUID();
    return { ...item, id, photoUrls: [`/photos/${id}`] };
  });
}

function renderList(session, path, requestLine, items) {
  const device = createFakeDevice();
  // A page needs `nextCursor`, and the catalogue of points `version`.
  replaceResponse(device, requestLine, { items, nextCursor: null, version: '1' });
  return renderSignedInApp(session, { device, path });
}

// Each of these resolves with the rows that are mounted.

async function renderComplaints() {
  await renderList(citizen, '/complaints', 'GET /complaints', repeatItem((await listServerComplaints(citizen))[0]));
  return screen.findAllByText('Garbage not collected');
}

async function renderFeed() {
  const items = repeatItem({ status: 'Registered', createdAt: new Date().toISOString() });
  await renderList(citizen, '/sanitation', 'GET /sanitation-feed', items);
  return screen.findAllByLabelText('Photo 1 of 1');
}

async function renderTasks() {
  const [task] = (await listTasks(officer.connection, { state: 'open' })).items;
  await renderList(officer, '/tasks', 'GET /staff/tasks', repeatItem(task));
  return screen.findAllByText('Garbage not collected');
}

async function renderNotifications() {
  const [notification] = (await listNotifications(citizen.connection)).items;
  await renderList(citizen, '/notifications', 'GET /notifications', repeatItem({ ...notification, isRead: true }));
  return screen.findAllByText(notification.title);
}

async function renderNearby() {
  await renderList(citizen, '/nearby', 'GET /pois/catalog', buildPoiGrid(ITEM_COUNT));
  return screen.findAllByText(/^Hotspot \d+$/);
}

async function renderContacts() {
  const contact = { department: 'Engineering', designation: 'Ward engineer', phone: '0891 2000000', email: '' };
  await renderList(citizen, '/contacts', 'GET /contacts', repeatItem(contact));
  return screen.findAllByText('Ward engineer');
}

async function renderHealthHistory() {
  const content = {
    id: crypto.randomUUID(),
    age: 42,
    symptoms: [],
    quarantineStart: getMaxQuarantineStart(new Date()),
  };
  const entry = await createHealthUpdate(citizen.connection, content);
  await renderList(citizen, '/health-update', 'GET /health-updates', repeatItem(entry));
  return screen.findAllByRole('listitem');
}

const PHOTO_LISTS = [
  ['the sanitation feed', renderFeed],
  ['My tasks', renderTasks],
];

test.each([
  ...PHOTO_LISTS,
  ['My complaints', renderComplaints],
  ['Notifications', renderNotifications],
  ['Nearby', renderNearby],
  ['Contacts', renderContacts],
  ['the health history', renderHealthHistory],
])('%s mounts at most 100 of 1,000 rows', async (_name, renderRows) => {
  expect((await renderRows()).length).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});

test.each(PHOTO_LISTS)('%s loads thumbnails only', async (_name, renderRows) => {
  await renderRows();

  const paths = screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source.uri.replace(/.*\/[\da-f-]{36}/, ''));
  expect([...new Set(paths)]).toEqual([getThumbnailUrl('')]);
});
