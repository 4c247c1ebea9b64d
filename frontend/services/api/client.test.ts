import { createInMemoryApi } from '../../dev/inMemoryApi';
import { createApiClient } from './client';

const API_URL = 'http://localhost';

function createClientAnswering(body: string, init: ResponseInit) {
  return createApiClient({ apiUrl: API_URL, fetch: async () => new Response(body, init) });
}

afterEach(() => jest.useRealTimers());

test('gives up after 15 seconds without an answer', async () => {
  jest.useFakeTimers();
  const server = createInMemoryApi();
  server.setFault(() => 'hang');
  const onError = jest.fn();
  createApiClient({ apiUrl: API_URL, fetch: server.fetch }).GET('/me').catch(onError);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ status: null, code: 'timeout' }));
});

test("rejects with the server's code, field and Retry-After", async () => {
  const api = createClientAnswering('{"code":"rate_limited","message":"m","field":"email"}', {
    status: 429,
    headers: { 'Content-Type': 'application/json', 'Retry-After': '42' },
  });

  await expect(api.GET('/me')).rejects.toMatchObject({
    status: 429,
    code: 'rate_limited',
    field: 'email',
    retryAfterSec: 42,
  });
});

test("keeps the status of a proxy's error page", async () => {
  const api = createClientAnswering('<h1>Bad gateway</h1>', { status: 502 });

  await expect(api.GET('/me')).rejects.toMatchObject({ status: 502, code: 'invalid_response' });
});

test('does not take a Wi-Fi sign-in page for a success', async () => {
  const api = createClientAnswering('<h1>Welcome</h1>', { status: 200 });

  await expect(api.DELETE('/me')).rejects.toMatchObject({ status: null, code: 'invalid_response' });
});
