/** Playwright's `test`, with a simulated phone, an account and the server's database. */
import { test as baseTest, type BrowserContext } from '@playwright/test';
import type { QueryResultRow } from 'pg';

import { createAccount, type TestAccount } from './account';
import { getDatabaseName, queryDatabase } from './devServer';
import { openPhone, type Phone } from './phone';
import { API_PORT } from './settings';

interface Fixtures {
  /** The phone that `page` shows. The app is not launched yet. */
  phone: Phone;
  /** A new user who has finished onboarding. */
  account: TestAccount;
  database: { query<Row extends QueryResultRow>(sql: string, params?: unknown[]): Promise<Row[]> };
  createPhone(): Promise<Phone>;
  createAccount(): Promise<TestAccount>;
}

export const test = baseTest.extend<Fixtures>({
  phone: async ({ page }, use) => use(await openPhone(page)),
  account: async ({ createAccount }, use) => use(await createAccount()),
  database: { query: (sql, params) => queryDatabase(getDatabaseName(API_PORT), sql, params) },
  createAccount: ({}, use) => use(createAccount),
  async createPhone({ browser }, use) {
    const contexts: BrowserContext[] = [];
    await use(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return openPhone(await context.newPage());
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect } from '@playwright/test';
