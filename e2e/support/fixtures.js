import { test as baseTest, expect } from '@playwright/test';
import { randomBytes } from 'node:crypto';
import { seedDatabase } from '../../dev/seed/index.mjs';
import { dropDatabase, getDatabaseUrl, startDevServer } from '../../dev/server.mjs';
import { createAppDriver } from './appDriver.js';

export { expect };

export const test = baseTest.extend({
  /** Whether each test starts with the development logins and sample notices, in place of no notices. */
  hasSampleData: [false, { option: true }],

  /** The real server, on a database of this worker's own with the shipped catalogue. */
  server: [
    async ({}, use) => {
      const databaseUrl = getDatabaseUrl(`zoneahead_e2e_${randomBytes(6).toString('hex')}`);
      const server = await startDevServer({ databaseUrl, seed: false });
      await use(server);
      await server.stop();
      await dropDatabase(databaseUrl);
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  app: async ({ page, server, hasSampleData }, use) => {
    // TRUNCATE would wait for the alert mailer's transaction, and block the writes that it waits for.
    await server.pool.query('DELETE FROM notices');
    if (hasSampleData) await seedDatabase(server.pool);
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    await use(await createAppDriver({ page, server }));
    expect(pageErrors).toEqual([]);
  },
});
