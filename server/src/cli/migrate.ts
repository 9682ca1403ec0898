import { migrateDatabase } from '../db/migrate.js';
import { runCommand } from './run-command.js';

await runCommand(async pool => {
  const names = await migrateDatabase(pool);
  return names.length === 0 ? 'The database is up to date.' : `Applied ${names.join(', ')}.`;
});
