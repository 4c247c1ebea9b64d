/** Where the flows find the preview and the server. */

const BASE_PORT = Number(process.env.HOPMILE_E2E_PORT ?? 4100);

export const RUNNING_PREVIEW_URL = process.env.HOPMILE_PREVIEW_URL;
export const PREVIEW_URL = RUNNING_PREVIEW_URL ?? `http://localhost:${BASE_PORT}`;
export const API_PORT = BASE_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
