import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { phoneDatabase } from './database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

test('deletes the same file that it opens', async () => {
  await phoneDatabase.openDatabase('user.db');
  await phoneDatabase.deleteDatabase('user.db');

  expect(openDatabaseAsync).toHaveBeenCalledWith('user.db');
  expect(deleteDatabaseAsync).toHaveBeenCalledWith('user.db');
});
