import type { Page } from '@playwright/test';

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
