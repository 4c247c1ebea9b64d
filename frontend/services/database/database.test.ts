import { createSqlJsDatabase } from '../../dev/standIns/sqlJsDatabase';
import { buildProfile } from '../../test/records';
import { openUserDatabase } from './database';
import { getProfile, saveProfile } from './profile';

test('keeps its rows when it is opened again', async () => {
  const sqlite = createSqlJsDatabase();
  const database = await openUserDatabase(sqlite, 'user');
  await database.write((sql) => saveProfile(sql, buildProfile({ weightKg: 72.5 })));
  await database.close();

  const reopened = await openUserDatabase(sqlite, 'user');

  expect(await reopened.read(getProfile)).toMatchObject({ weightKg: 72.5 });
});

test('hides a transaction that rolls back from a read that overlaps it', async () => {
  const database = await openUserDatabase(createSqlJsDatabase(), 'user');

  const write = database.write(async (sql) => {
    await saveProfile(sql, buildProfile());
    await new Promise((resolve) => setTimeout(resolve));
    throw new Error('task failed');
  });
  const read = database.read(getProfile);

  await expect(write).rejects.toThrow('task failed');
  expect(await read).toBeNull();
});

test('reports the cause when SQLite has already rolled back', async () => {
  const database = await openUserDatabase(createSqlJsDatabase(), 'user');

  const write = database.write((sql) =>
    sql.run("INSERT OR ROLLBACK INTO profile VALUES (2, '{}')"),
  );

  await expect(write).rejects.toThrow('CHECK constraint failed');
});

test('migrates at the next opening after a migration failed', async () => {
  const sqlite = createSqlJsDatabase();
  sqlite.setWriteFailure(true);
  await expect(openUserDatabase(sqlite, 'user')).rejects.toThrow('disk is full');
  sqlite.setWriteFailure(false);

  const database = await openUserDatabase(sqlite, 'user');

  expect(await database.read(getProfile)).toBeNull();
});

test('finishes queued tasks before closing and rejects later ones', async () => {
  const database = await openUserDatabase(createSqlJsDatabase(), 'user');

  const earlierRead = database.read(getProfile);
  const closing = database.close();

  await expect(database.read(getProfile)).rejects.toThrow('database is closed');
  expect(await earlierRead).toBeNull();
  await closing;
});
