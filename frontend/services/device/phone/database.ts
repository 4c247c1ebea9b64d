import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseService } from '../database';

export const phoneDatabase: DatabaseService = {
  openDatabase: (fileName) => openDatabaseAsync(fileName),
  deleteDatabase: (fileName) => deleteDatabaseAsync(fileName),
};
