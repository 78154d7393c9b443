import { createApiClient } from './client';

function requestProfile(fetchStub) {
  globalThis.fetch = fetchStub;
  return createApiClient('https://chocks.test').GET('/account');
}

test("an error response keeps the server's code", async () => {
  const body = { code: 'throttled', message: 'Limit exceeded.', fields: {} };

  await expect(
    requestProfile(async () => Response.json(body, { status: 429 })),
  ).rejects.toMatchObject({ code: 'throttled' });
});

test.each([200, 502])('HTML with status %i is a server error', async (status) => {
  await expect(
    requestProfile(async () => new Response('<html>', { status })),
  ).rejects.toMatchObject({ code: 'server_error' });
});

test('a request times out after 10 seconds', async () => {
  jest.useFakeTimers();
  const outcome = requestProfile(
    (_request, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  ).catch((error) => error.code);

  await jest.advanceTimersByTimeAsync(10_000);

  expect(await outcome).toBe('timeout');
});
