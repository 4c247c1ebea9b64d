/** The two implementations that every contract test runs against. */

import { randomUUID } from 'node:crypto';

import { createApiClient, getData, type ApiClient } from '../../services/api/client';
import type { DeviceServices } from '../../services/device';
import { createInMemoryApi } from '../inMemoryApi';

interface Server extends Pick<DeviceServices, 'apiUrl' | 'fetch'> {
  name: string;
}

export const SERVERS: Server[] = [
  { name: 'in-memory API', apiUrl: 'http://localhost', fetch: createInMemoryApi().fetch },
  { name: 'real server', apiUrl: String(process.env.CONTRACT_API_URL), fetch },
];

export function createEmail(): string {
  return `${randomUUID()}@example.com`;
}

export async function requestCode(server: Server, email: string): Promise<string> {
  await createApiClient(server).POST('/auth/request-code', { body: { email } });
  const url = `${server.apiUrl}/dev/sign-in-code?${new URLSearchParams({ email })}`;
  const response = await server.fetch(new Request(url));
  return ((await response.json()) as { code: string }).code;
}

/** Resolves to the client of a new user. */
export async function signUp(server: Server): Promise<ApiClient> {
  const email = createEmail();
  const body = { email, code: await requestCode(server, email) };
  const { token } = await getData(createApiClient(server).POST('/auth/verify', { body }));
  return createApiClient(server, { getToken: async () => token, onRejected: async () => {} });
}
