import { randomBytes } from 'node:crypto';
import { inject } from 'vitest';
import { copyDatabase, dropDatabase } from '../../dev/databases.js';

export async function createTestDatabase() {
  const templateName = inject('templateDatabaseName');
  const name = `${templateName}_${randomBytes(4).toString('hex')}`;
  return { url: await copyDatabase(templateName, name), drop: () => dropDatabase(name) };
}
