/** Runs the real dev server on loopback, on a database that exists only while it runs. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { userInfo } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { Client, type QueryResultRow } from 'pg';

const BACKEND_DIRECTORY = path.resolve(__dirname, '../../../backend');
const POLL_INTERVAL_MS = 100;

interface DevServer {
  apiUrl: string;
  stop(): Promise<void>;
}

export function getDatabaseName(serverPort: number): string {
  return `hopmile_e2e_${serverPort}`;
}

/** Takes the host and credentials of `DATABASE_URL`, never its database. */
function createDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://localhost');
  url.username ||= process.env.PGUSER ?? userInfo().username;
  url.pathname = databaseName;
  return url.href;
}

export async function queryDatabase<Row extends QueryResultRow>(
  databaseName: string,
  sql: string,
  params: unknown[] = [],
): Promise<Row[]> {
  const client = new Client({ connectionString: createDatabaseUrl(databaseName) });
  await client.connect();
  try {
    return (await client.query<Row>(sql, params)).rows;
  } finally {
    await client.end();
  }
}

function isHealthy(apiUrl: string): Promise<boolean> {
  return fetch(`${apiUrl}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Runs `HOPMILE_SERVER_BIN` when it is set, and otherwise builds the server with cargo. */
export async function startDevServer(port: number): Promise<DevServer> {
  const apiUrl = `http://127.0.0.1:${port}`;
  if (await isHealthy(apiUrl)) throw new Error(`a server is already listening on port ${port}`);

  const databaseName = getDatabaseName(port);
  const dropDatabase = () =>
    queryDatabase('postgres', `DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
  await dropDatabase();

  const binary = process.env.HOPMILE_SERVER_BIN;
  const server = spawn(binary ?? 'cargo', binary ? [] : ['run', '--bin', 'hopmile-dev'], {
    cwd: BACKEND_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: createDatabaseUrl(databaseName),
      BIND_ADDRESS: '127.0.0.1',
      PORT: String(port),
      RUST_LOG: 'warn',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await once(server, 'spawn');
  const exit = once(server, 'exit');

  while (!(await isHealthy(apiUrl))) {
    const exitStatus = server.exitCode ?? server.signalCode;
    if (exitStatus !== null) throw new Error(`the dev server exited with ${exitStatus}`);
    await sleep(POLL_INTERVAL_MS);
  }

  return {
    apiUrl,
    async stop() {
      server.kill();
      await exit;
      await dropDatabase();
    },
  };
}
