/** Writes the run and its fixes, and keeps whatever SQLite refuses for the next attempt. */

import type { LocationFix } from '../../domain/models';
import type { ActiveRun } from '../../domain/recording';
import { insertFixes, putActiveRun } from '../database/activeRun';
import type { Database } from '../database/database';

/** Bounds the cost of each failed attempt while the disk stays full. */
const MAX_FIXES_PER_WRITE = 100;

interface RunWriter {
  /** Also writes everything that earlier calls could not. Calls must not overlap. */
  write(changes: { run?: ActiveRun; fixes?: readonly LocationFix[] }): Promise<void>;
  /** The error of the last write, or null when everything is stored. */
  getFailure(): { cause: unknown } | null;
}

export function createRunWriter(database: Database): RunWriter {
  const pendingFixes: LocationFix[] = [];
  let pendingRun: ActiveRun | null = null;
  let failure: { cause: unknown } | null = null;

  async function writePending() {
    while (pendingFixes.length > 0) {
      const fixes = pendingFixes.slice(0, MAX_FIXES_PER_WRITE);
      await database.write((sql) => insertFixes(sql, fixes));
      pendingFixes.splice(0, fixes.length);
    }
    const run = pendingRun;
    if (run) await database.write((sql) => putActiveRun(sql, run));
    pendingRun = null;
  }

  return {
    async write({ run, fixes = [] }) {
      pendingRun = run ?? pendingRun;
      fixes.forEach((fix) => pendingFixes.push(fix));
      failure = await writePending().then(
        () => null,
        (cause: unknown) => ({ cause }),
      );
    },
    getFailure: () => failure,
  };
}
