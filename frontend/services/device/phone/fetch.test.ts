/** Runs the API client on a phone's classes: whatwg-fetch's `Request` and `Response`, and expo/fetch. */
import { requireNativeModule } from 'expo';
import { fetch as expoFetch } from 'expo/fetch';

import { createApiClient, getData } from '../../api/client';
import { fetchWholeResponse } from './fetch';

const { NativeRequest, NativeResponse } = requireNativeModule('ExpoFetchModule');
const { Headers, Request, Response } = jest.requireActual('whatwg-fetch');
Object.assign(globalThis, { Headers, Request, Response, fetch: expoFetch });

const startRequest = jest.spyOn(NativeRequest.prototype, 'start');
const cancelRequest = jest.spyOn(NativeRequest.prototype, 'cancel');

const api = createApiClient(
  { apiUrl: 'https://api.example.com', fetch: fetchWholeResponse },
  { getToken: async () => 'token', onRejected: async () => undefined },
);

function setNativeResponse(status: number, body: string | Promise<string>): void {
  Object.assign(NativeResponse.prototype, {
    status,
    _rawHeaders: body ? [['Content-Type', 'application/json']] : [],
    text: async () => body,
  });
}

afterEach(() => jest.useRealTimers());

test('sends the method, the token and the JSON body as UTF-8', async () => {
  setNativeResponse(200, '{}');

  await api.PATCH('/me', { body: { displayName: 'Zoë 🍺' } });

  const [url, init, body] = startRequest.mock.lastCall as [string, RequestInit, Uint8Array];
  expect(url).toBe('https://api.example.com/me');
  expect(init.method).toBe('PATCH');
  expect(init.headers).toEqual([
    ['content-type', 'application/json'],
    ['authorization', 'Bearer token'],
  ]);
  expect(Buffer.from(body).toString()).toBe('{"displayName":"Zoë 🍺"}');
});

test('parses a JSON response', async () => {
  setNativeResponse(200, '{"email":"zoë@example.com"}');

  expect(await getData(api.GET('/me'))).toEqual({ email: 'zoë@example.com' });
});

test('accepts a 204 without a body', async () => {
  setNativeResponse(204, '');

  expect((await api.DELETE('/me')).response.status).toBe(204);
});

test("rejects with the server's error code", async () => {
  setNativeResponse(410, '{"code":"gone","message":"deleted","field":null}');

  await expect(api.GET('/me')).rejects.toMatchObject({ status: 410, code: 'gone' });
});

test('times out and cancels a request whose body never completes', async () => {
  jest.useFakeTimers();
  setNativeResponse(200, new Promise(() => undefined));

  const outcome = api.GET('/me').catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await outcome).toMatchObject({ code: 'timeout' });
  expect(cancelRequest).toHaveBeenCalledTimes(1);
});
