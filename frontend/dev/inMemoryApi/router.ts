/** Turns a request into a call of its handler, and the result into a response. */

import { accountHandlers, normalizeEmail } from './accountHandlers';
import { listVenues, searchBeers } from './beers';
import { recordHandlers } from './recordHandlers';
import type { ServerState } from './state';
import { HttpError, type HandlerRequest, type Handlers } from './types';

const API_HANDLERS = {
  ...accountHandlers,
  ...recordHandlers,
  '/health': { get: () => ({ version: 'in-memory' }) },
  '/venues': {
    get({ getUser, query }) {
      getUser();
      return listVenues({ lat: Number(query.lat), lon: Number(query.lon) });
    },
  },
  '/beers/search': {
    get({ getUser, query }) {
      getUser();
      return searchBeers(query);
    },
  },
} satisfies Handlers;

const DEV_HANDLERS = {
  '/dev/sign-in-code': {
    get({ state, query }: { state: ServerState; query: { email: string } }) {
      const code = state.signInCodesByEmail[normalizeEmail(query.email)];
      if (!code) throw new HttpError(404, 'not_found');
      return { code };
    },
  },
};

type UntypedHandler = (request: HandlerRequest) => unknown;

const ROUTES = Object.entries({ ...API_HANDLERS, ...DEV_HANDLERS }).map(([template, handlers]) => ({
  pattern: new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
  handlers: handlers as unknown as Record<string, UntypedHandler | undefined>,
}));

export async function handleRequest(state: ServerState, request: Request): Promise<Response> {
  const url = new URL(request.url);
  const bodyText = await request.text();
  const token = request.headers.get('Authorization')?.replace('Bearer ', '') ?? null;
  const route = ROUTES.find(({ pattern }) => pattern.test(url.pathname));
  const handler = route?.handlers[request.method.toLowerCase()];
  if (!route || !handler) return createErrorResponse(404, 'not_found');

  let status = 200;

  function getUser() {
    const user = state.usersById[state.userIdsByToken[String(token)] ?? ''];
    if (!user) throw new HttpError(401, 'unauthorized');
    return user;
  }

  try {
    const body = handler({
      state,
      token,
      getUser,
      markCreated: () => (status = 201),
      path: route.pattern.exec(url.pathname)?.groups,
      query: Object.fromEntries(url.searchParams),
      body: bodyText ? JSON.parse(bodyText) : undefined,
    });
    return body === undefined
      ? new Response(null, { status: 204 })
      : createJsonResponse(status, body);
  } catch (error) {
    if (error instanceof HttpError) return createErrorResponse(error.status, error.code);
    throw error;
  }
}

export function createErrorResponse(status: number, code: string): Response {
  return createJsonResponse(status, { code, message: code, field: null });
}

function createJsonResponse(status: number, body: unknown): Response {
  const headers = { 'Content-Type': 'application/json' };
  return new Response(JSON.stringify(body), { status, headers });
}
