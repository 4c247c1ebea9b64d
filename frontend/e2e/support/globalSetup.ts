import { startDevServer } from './devServer';
import { API_PORT } from './settings';

/** Playwright calls the returned function after the last test. */
export default async function startApiServer(): Promise<() => Promise<void>> {
  return (await startDevServer(API_PORT)).stop;
}
