import { QueryClient } from '@tanstack/react-query';
import { upsertPagedItem } from '../src/session/cachedData';

const QUERY_KEY = ['list'];

function buildItem(day) {
  return { id: `item-${day}`, createdAt: `2027-01-0${day}T04:00:00.000Z`, day };
}

/** Caches the days 8, 6 and 4, 2 as two pages, upserts `item`, and returns the items of each page. */
function upsertIntoPages(item, lastCursor) {
  const queryClient = new QueryClient();
  const pages = [
    { items: [8, 6].map(buildItem), nextCursor: 'item-6' },
    { items: [4, 2].map(buildItem), nextCursor: lastCursor },
  ];
  queryClient.setQueryData(QUERY_KEY, { pages, pageParams: [null, 'item-6'] });
  upsertPagedItem(queryClient, QUERY_KEY, item);
  return queryClient.getQueryData(QUERY_KEY).pages.flatMap(({ items }) => items);
}

test.each([
  [9, [9, 8, 6, 4, 2]],
  [7, [8, 7, 6, 4, 2]],
  [5, [8, 6, 5, 4, 2]],
  [1, [8, 6, 4, 2, 1]],
])('inserts day %d into a complete list in order', (day, expectedDays) => {
  expect(upsertIntoPages(buildItem(day), null)).toEqual(expectedDays.map(buildItem));
});

test('does not insert an item that a later page will bring', () => {
  expect(upsertIntoPages(buildItem(1), 'item-2')).toEqual([8, 6, 4, 2].map(buildItem));
});

test('replaces a listed item', () => {
  const changedItem = { ...buildItem(4), status: 'Resolved' };

  expect(upsertIntoPages(changedItem, null)).toEqual([buildItem(8), buildItem(6), changedItem, buildItem(2)]);
});
