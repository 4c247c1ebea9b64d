/** The server's routes as a `fetch` function. It stores what it is given and validates nothing. */

import { createPersistentState, type StateStorage } from '../standIns/persistentState';
import { normalizeEmail } from './accountHandlers';
import { createErrorResponse, handleRequest } from './router';
import type { ServerState } from './state';

export interface RequestSummary {
  method: string;
  path: string;
}

/** `dropResponse` handles the request and then fails. A number is an error status. */
export type Fault = 'dropRequest' | 'dropResponse' | 'hang' | number;

type FaultSelector = (request: RequestSummary) => Fault | null;

export interface InMemoryApi {
  fetch(request: Request): Promise<Response>;
  /** Every request so far, faulted ones included. */
  requests: RequestSummary[];
  /** Throws when `email` has no unused code. */
  getSignInCode(email: string): string;
  expireSessions(): void;
  /** `selectFault` is asked about each later request. Null removes it. */
  setFault(selectFault: FaultSelector | null): void;
}

/** With `storage`, the data outlives a reload of the preview. */
export function createInMemoryApi(storage?: StateStorage): InMemoryApi {
  const emptyState: ServerState = { usersById: {}, userIdsByToken: {}, signInCodesByEmail: {} };
  const persistentState = storage && createPersistentState(storage, 'api', emptyState);
  const state = persistentState?.get() ?? emptyState;
  const requests: RequestSummary[] = [];
  let selectFault: FaultSelector | null = null;

  async function fetch(request: Request): Promise<Response> {
    const summary = { method: request.method, path: new URL(request.url).pathname };
    requests.push(summary);
    const fault = selectFault?.(summary) ?? null;
    if (typeof fault === 'number') return createErrorResponse(fault, 'injected_fault');
    if (fault === 'hang') return rejectOnAbort(request.signal);
    if (fault === 'dropRequest') throw new TypeError('request was dropped');

    const response = await handleRequest(state, request);
    if (request.method !== 'GET') persistentState?.update(state);
    if (fault === 'dropResponse') throw new TypeError('response was dropped');
    return response;
  }

  return {
    fetch,
    requests,
    getSignInCode(email) {
      const code = state.signInCodesByEmail[normalizeEmail(email)];
      if (!code) throw new Error(`no sign-in code was requested for ${email}`);
      return code;
    },
    expireSessions() {
      state.userIdsByToken = {};
    },
    setFault(selector) {
      selectFault = selector;
    },
  };
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('request was aborted')));
  });
}
