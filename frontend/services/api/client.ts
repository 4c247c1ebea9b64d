/** The typed client for the server. A call rejects with `ApiError` unless it succeeds. */

import createClient, { type Client } from 'openapi-fetch';

import type { DeviceServices } from '../device';
import { ApiError, hasStatus } from './apiError';
import type { components, paths } from './schema';

const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = Client<paths>;

interface Credentials {
  /** Rejects while the keychain is locked. */
  getToken(): Promise<string | null>;
  /** Called with the token of each request that gets a 401. */
  onRejected(token: string | null): Promise<void>;
}

type Transport = Pick<DeviceServices, 'apiUrl' | 'fetch'>;

export function createApiClient(transport: Transport, credentials?: Credentials): ApiClient {
  async function sendRequest(request: Request): Promise<Response> {
    const token = (await credentials?.getToken()) ?? null;
    if (token !== null) request.headers.set('Authorization', `Bearer ${token}`);
    try {
      const { response, body } = await fetchWithTimeout(transport, request);
      if (!response.ok) throw createStatusError(response, body);
      assertJsonResponse(response);
      return new Response(body || null, { status: response.status });
    } catch (error) {
      if (hasStatus(error, 401)) await credentials?.onRejected(token);
      throw error;
    }
  }

  return createClient<paths>({ baseUrl: transport.apiUrl, fetch: sendRequest });
}

/** The body of a call that answers with one. */
export async function getData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await call;
  if (data === undefined) {
    throw new ApiError({ status: null, code: 'invalid_response', message: 'body is empty' });
  }
  return data;
}

/** The timeout covers the body too, because a connection can stall after the headers. */
async function fetchWithTimeout({ fetch }: Transport, request: Request) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(new Request(request, { signal: controller.signal }));
    return { response, body: await response.text() };
  } catch (error) {
    const code = controller.signal.aborted ? 'timeout' : 'network_error';
    throw new ApiError({ status: null, code, message: `${request.method} failed: ${error}` });
  } finally {
    clearTimeout(timer);
  }
}

function createStatusError(response: Response, body: string): ApiError {
  // An error from a proxy does not have the server's shape.
  const details: Partial<components['schemas']['ErrorBody']> =
    isJson(response) && body ? JSON.parse(body) : {};
  return new ApiError({
    status: response.status,
    code: details.code ?? 'invalid_response',
    message: details.message ?? `server answered ${response.status}`,
    field: details.field,
    retryAfterSec: Number(response.headers.get('Retry-After')) || null,
  });
}

/** A Wi-Fi sign-in page answers 200 to anything, which must not count as a stored upload. */
function assertJsonResponse(response: Response): void {
  if (response.status === 204 || isJson(response)) return;
  throw new ApiError({ status: null, code: 'invalid_response', message: 'body is not JSON' });
}

function isJson(response: Response): boolean {
  return response.headers.get('Content-Type')?.startsWith('application/json') ?? false;
}
