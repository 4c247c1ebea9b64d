import { HEALTH_TABLES } from './healthTables';
import { RECORD_TABLES } from './recordTables';
import { RUN_TABLES } from './runTables';

/** `PRAGMA user_version` counts the entries applied. Append to the list; never edit a released one. */
export const MIGRATIONS = [RECORD_TABLES, RUN_TABLES, HEALTH_TABLES];
