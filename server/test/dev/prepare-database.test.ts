import { expect, onTestFinished, test } from 'vitest';
import { claimDatabase } from '../../dev/prepare-database.js';
import { applyMigrations } from '../../src/database/migrations.js';
import { createTestDatabase } from '../support/database.js';

test('refuses a database that it did not initialise', async () => {
  const { database, close } = await createTestDatabase();
  onTestFinished(close);

  await expect(claimDatabase(database)).rejects.toThrow('did not initialise');
});

test('accepts a database that it initialised earlier', async () => {
  const { database, close } = await createTestDatabase({ isMigrated: false });
  onTestFinished(close);
  await claimDatabase(database);
  await applyMigrations(database);

  await expect(claimDatabase(database)).resolves.toBeUndefined();
});
