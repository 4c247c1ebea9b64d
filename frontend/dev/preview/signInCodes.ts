/** Reads each emailed code from the dev server's mail stand-in, so the preview can show it. */
import { createEmitter } from '../../services/createEmitter';
import type { DeviceServices } from '../../services/device';

type Fetch = DeviceServices['fetch'];

export interface SignInCodes {
  /** The observed `fetch`, for the app to use. */
  fetch: Fetch;
  /** The code that was last requested and has not been used. */
  getCode(): string | null;
  subscribe(listener: () => void): () => void;
}

export function watchSignInCodes(apiUrl: string, fetch: Fetch): SignInCodes {
  const emitter = createEmitter();
  let currentCode: string | null = null;

  function setCode(code: string | null): void {
    currentCode = code;
    emitter.emit();
  }

  async function readCode(codeRequest: Request): Promise<string> {
    const { email } = await codeRequest.json();
    const query = new URLSearchParams({ email });
    const response = await fetch(new Request(`${apiUrl}/dev/sign-in-code?${query}`));
    return (await response.json()).code;
  }

  return {
    async fetch(request) {
      const codeRequest = request.url.endsWith('/auth/request-code') ? request.clone() : null;
      const response = await fetch(request);
      if (response.ok && codeRequest) setCode(await readCode(codeRequest));
      if (response.ok && request.url.endsWith('/auth/verify')) setCode(null);
      return response;
    },
    getCode: () => currentCode,
    subscribe: emitter.subscribe,
  };
}
