import { startDevServer } from '../../e2e/support/devServer';
import { API_PORT } from '../../e2e/support/settings';

declare global {
  /** Jest shares globals between its global set-up and teardown only. */
  var stopContractServer: () => Promise<void>;
}

/** The port beside that of the flows' server, so that both suites can run at once. */
export default async function startServer(): Promise<void> {
  const { apiUrl, stop } = await startDevServer(API_PORT + 1);
  process.env.CONTRACT_API_URL = apiUrl;
  globalThis.stopContractServer = stop;
}
