/** Serves the production entry to a development build, pointed at this computer's dev server. */
import { spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

function findServerUrl(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!lanInterface) throw new Error('no LAN address was found; set EXPO_PUBLIC_API_URL');
  return `http://${lanInterface.address}:${process.env.PORT ?? 3000}`;
}

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? findServerUrl();
console.log(`The phone will call the server at ${apiUrl}`);
const { status } = spawnSync('npm', ['start'], {
  cwd: path.resolve(__dirname, '..'),
  env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl },
  stdio: 'inherit',
});
process.exitCode = status ?? 1;
