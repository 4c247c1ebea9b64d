/** Feeds track files through the app's own rules and prints one JSON line for each. */

import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { DEFAULT_BEER } from '../../domain/beers';
import type { ProfileSnapshot } from '../../domain/models';
import { replayTrack } from './replayTrack';

const USAGE = 'usage: npm run --silent replay -- [--weight-kg 80] [--beer-kcal 150] FILE...';

function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

function parsePositiveNumber(option: string, text: string): number {
  const value = Number(text);
  if (Number.isFinite(value) && value > 0) return value;
  throw new Error(`--${option} must be a positive number, got "${text}"`);
}

function parseCommandLine(): { files: string[]; snapshot: ProfileSnapshot } {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'weight-kg': { type: 'string', default: '80' },
      'beer-kcal': { type: 'string', default: String(DEFAULT_BEER.kcalPerServing) },
    },
  });
  if (positionals.length === 0) throw new Error('no FILE given');
  return {
    files: positionals,
    snapshot: {
      weightKgSnapshot: parsePositiveNumber('weight-kg', values['weight-kg']),
      metMultiplier: 1,
      beerNameSnapshot: DEFAULT_BEER.name,
      beerKcalSnapshot: parsePositiveNumber('beer-kcal', values['beer-kcal']),
    },
  };
}

async function replayFiles() {
  const { files, snapshot } = parseCommandLine();
  // npm runs scripts in the package's directory; INIT_CWD is where the command was typed.
  const baseDirectory = process.env.INIT_CWD ?? process.cwd();
  for (const file of files) {
    try {
      const text = await readFile(resolve(baseDirectory, file), 'utf8');
      console.log(JSON.stringify({ file, ...(await replayTrack(file, text, snapshot)) }));
    } catch (error) {
      console.log(JSON.stringify({ file, error: getErrorMessage(error) }));
      process.exitCode = 1;
    }
  }
}

replayFiles().catch((error: unknown) => {
  console.error(`${getErrorMessage(error)}\n${USAGE}`);
  process.exitCode = 2;
});
