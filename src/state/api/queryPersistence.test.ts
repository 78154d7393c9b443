import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { createQueryClient } from './queryClient';
import { queryPersistOptions } from './queryPersistence';
import { ApiError } from '../../utils/api/errors';
import { MS_PER_DAY } from '../../utils/time/plainDates';

let queryClient;

beforeEach(() => {
  jest.useFakeTimers();
  queryClient = createQueryClient();
});

async function runQuery(name, queryFn, meta = { isPersisted: true }) {
  await queryClient.prefetchQuery({ queryKey: [name], queryFn, meta });
  jest.advanceTimersByTime(1);
}

async function listQueriesAfterRestart() {
  const save = persistQueryClientSave({ queryClient, ...queryPersistOptions });
  await jest.runAllTimersAsync();
  await save;
  const restartedClient = createQueryClient();
  await persistQueryClientRestore({ queryClient: restartedClient, ...queryPersistOptions });
  return restartedClient.getQueriesData({}).map(([[name]]) => name);
}

test('only a query that asks for it is stored', async () => {
  await runQuery('bookings', () => []);
  await runQuery('stationKey', () => 'secret', {});

  expect(await listQueriesAfterRestart()).toEqual(['bookings']);
});

test('data outlasts a failed refresh', async () => {
  await runQuery('bookings', () => []);
  await runQuery('bookings', () => Promise.reject(new ApiError('offline', '')));

  expect(await listQueriesAfterRestart()).toEqual(['bookings']);
});

test('data that the user may no longer see is removed', async () => {
  await runQuery('bookings', () => []);
  await runQuery('bookings', () => Promise.reject(new ApiError('not_found', '')));

  expect(await listQueriesAfterRestart()).toEqual([]);
});

test('a full cache drops its oldest query', async () => {
  for (const name of ['oldest', 'middle', 'newest'])
    await runQuery(name, () => 'x'.repeat(300_000));

  expect(await listQueriesAfterRestart()).toEqual(['newest', 'middle']);
});

test('an oversized query displaces no other', async () => {
  await runQuery('bookings', () => []);
  await runQuery('oversized', () => 'x'.repeat(650_000));

  expect(await listQueriesAfterRestart()).toEqual(['bookings']);
});

test('data is dropped after 30 days', async () => {
  await runQuery('bookings', () => []);
  jest.advanceTimersByTime(30 * MS_PER_DAY);

  expect(await listQueriesAfterRestart()).toEqual([]);
});
