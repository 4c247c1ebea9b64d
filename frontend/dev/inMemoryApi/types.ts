/** Handler signatures, derived from the server's OpenAPI schema. */

import type { paths } from '../../services/api/schema';
import type { ServerState, User } from './state';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type JsonOf<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : void;

interface OperationShape {
  parameters: { path?: unknown; query?: unknown };
  requestBody?: unknown;
  responses: unknown;
}

export interface HandlerRequest<Operation extends OperationShape = OperationShape> {
  state: ServerState;
  token: string | null;
  /** Throws a 401 without a valid token. */
  getUser(): User;
  /** Answers 201 instead of 200. */
  markCreated(): void;
  path: Operation['parameters']['path'];
  query: Record<keyof NonNullable<Operation['parameters']['query']>, string>;
  body: JsonOf<Operation['requestBody']>;
}

/** Returns the body of a 200, or nothing for a 204. Throws `HttpError` for any other status. */
type Handler<Operation extends OperationShape> = (
  request: HandlerRequest<Operation>,
) => Operation['responses'] extends { 200: infer Success } ? JsonOf<Success> : void;

export type Handlers = {
  [Path in keyof paths]: {
    [M in Method as paths[Path][M] extends OperationShape ? M : never]: Handler<
      Extract<paths[Path][M], OperationShape>
    >;
  };
};

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(`${status} ${code}`);
  }
}
