import { waitFor } from '@testing-library/react-native';
import { createFakeStorage } from '../dev/fakes/fakeStorage';
import { openQueryCache } from '../src/session/queryCache';
import { MAX_CACHE_LENGTH } from '../src/session/serializeQueryCache';

/** Runs `fillCache` on a cache of the owner "first", and returns the client that `nextOwnerId` restores. */
async function persistAndRestore(fillCache, nextOwnerId = 'first') {
  const disk = {};
  const storage = createFakeStorage(disk, '');
  const { queryClient, stopPersisting } = await openQueryCache(storage, 'first');
  await fillCache(queryClient);
  queryClient.setQueryData(['lastWrite'], true);
  await waitFor(() => expect(disk.queryCache).toContain('lastWrite'));
  stopPersisting();
  return (await openQueryCache(storage, nextOwnerId)).queryClient;
}

test('keeps the data of a query whose refetch failed', async () => {
  const restoredClient = await persistAndRestore(async (queryClient) => {
    queryClient.setQueryData(['list'], 'cached', { updatedAt: 1 });
    await queryClient.prefetchQuery({ queryKey: ['list'], queryFn: () => Promise.reject(new Error('Offline')) });
  });

  expect(restoredClient.getQueryState(['list'])).toMatchObject({ data: 'cached', dataUpdatedAt: 1, status: 'success' });
});

test("does not restore another user's data", async () => {
  const restoredClient = await persistAndRestore(
    (queryClient) => queryClient.setQueryData(['list'], 'cached'),
    'second',
  );

  expect(restoredClient.getQueryData(['list'])).toBeUndefined();
});

test('drops the oldest queries beyond the size limit', async () => {
  const data = 'x'.repeat(0.4 * MAX_CACHE_LENGTH);

  const restoredClient = await persistAndRestore((queryClient) => {
    for (const updatedAt of [1, 2, 3]) queryClient.setQueryData(['item', updatedAt], data, { updatedAt });
  });

  expect(restoredClient.getQueriesData({ queryKey: ['item'] }).map(([queryKey]) => queryKey[1])).toEqual([3, 2]);
});

test('drops a throttled write after stopPersisting', async () => {
  const disk = {};
  const queryCache = await openQueryCache(createFakeStorage(disk, ''), 'first');
  jest.useFakeTimers();
  queryCache.queryClient.setQueryData(['healthUpdates'], 'fever');

  queryCache.stopPersisting();
  await jest.advanceTimersByTimeAsync(5_000);

  expect(disk).toEqual({});
});
