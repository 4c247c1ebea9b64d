/**
 * The global `fetch`, with the whole body read before it resolves. On Android, expo/fetch's `text()`
 * never settles when the connection drops or the request is aborted after the headers.
 */
export function fetchWholeResponse(request: Request): Promise<Response> {
  async function readResponse(): Promise<Response> {
    const response = await fetch(request);
    const body = await response.text();
    return new Response(body || null, { status: response.status, headers: response.headers });
  }

  return new Promise((resolve, reject) => {
    request.signal.addEventListener('abort', () => reject(new Error('the request was aborted')));
    readResponse().then(resolve, reject);
  });
}
