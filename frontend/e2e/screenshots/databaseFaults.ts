import type { Page } from '@playwright/test';

import type { Phone } from '../support/phone';

/** Makes the phone's SQLite connection reject every later read or write. */
export async function breakDatabase(page: Page, operation: 'read' | 'write') {
  await page.evaluate(async (name) => {
    const account = await window.hopmileFlowBridge.launchApp().session.restore();
    if (!account) throw new Error('no account is signed in');
    const rejectTask = () => Promise.reject(new Error(`simulated ${name} failure`));
    Object.assign(account.database, { [name]: rejectTask });
  }, operation);
}

/** Lets `readCount` more reads through; later ones never finish. */
export async function stallDatabaseReads(page: Page, readCount: number) {
  await page.evaluate(async (allowedCount) => {
    const account = await window.hopmileFlowBridge.launchApp().session.restore();
    if (!account) throw new Error('no account is signed in');
    const { read } = account.database;
    let remainingCount = allowedCount;
    account.database.read = (task) => (remainingCount-- > 0 ? read(task) : new Promise(() => {}));
  }, readCount);
}

/** Lets the first pull finish, so that a fault does not interrupt it. */
export async function waitForSync(page: Page) {
  await page.evaluate(async () => {
    const account = await window.hopmileFlowBridge.launchApp().session.restore();
    await account?.sync.syncNow();
  });
}

/** Relaunches the app on a database file that cannot be opened. */
export async function relaunchWithBrokenDatabase(phone: Phone) {
  await phone.kill();
  await phone.page.evaluate(() => {
    const { database } = window.hopmileFlowBridge.launchApp().device;
    database.openDatabase = () => Promise.reject(new Error('simulated open failure'));
  });
}

/** Relaunches the app so that it reads only the first page of the unsaved run's fixes. */
export async function relaunchWithStalledRecovery(phone: Phone) {
  await phone.kill();
  await phone.page.evaluate(() => {
    const { database } = window.hopmileFlowBridge.launchApp().device;
    const { openDatabase } = database;
    database.openDatabase = async (fileName) => {
      const connection = await openDatabase(fileName);
      const getAllAsync = connection.getAllAsync.bind(connection);
      let pageCount = 0;
      connection.getAllAsync = (sql, params) =>
        sql.includes('FROM run_fixes WHERE') && ++pageCount > 1
          ? new Promise(() => {})
          : getAllAsync(sql, params);
      return connection;
    };
  });
}
