/** Writes the run and its fixes, and keeps whatever SQLite refuses for the next attempt. */

import type { LocationFix } from '../../domain/models';
import type { ActiveRun } from '../../domain/recording';
import { insertFixes, putActiveRun } from '../database/activeRun';
import type { Database } from '../database/database';

export interface RunWriter {
  /** Also writes everything that earlier calls could not. Calls must not overlap. */
  write(changes: { run?: ActiveRun; fixes?: readonly LocationFix[] }): Promise<void>;
  /** The error of the last write, or null when everything is stored. */
  getFailure(): { cause: unknown } | null;
}

export function createRunWriter(database: Database): RunWriter {
  let pendingRun: ActiveRun | null = null;
  let pendingFixes: LocationFix[] = [];
  let failure: { cause: unknown } | null = null;

  return {
    async write({ run, fixes = [] }) {
      pendingRun = run ?? pendingRun;
      fixes.forEach((fix) => pendingFixes.push(fix));
      try {
        await database.write(async (sql) => {
          await insertFixes(sql, pendingFixes);
          if (pendingRun) await putActiveRun(sql, pendingRun);
        });
        pendingRun = null;
        pendingFixes = [];
        failure = null;
      } catch (cause) {
        failure = { cause };
      }
    },
    getFailure: () => failure,
  };
}
