/** Runs the dev entry on an empty database, for the end-to-end tests. */
import { dropDatabase, getDatabaseUrl } from '../../dev/databases.js';

const DATABASE_NAME = 'holdfast_end_to_end';

await dropDatabase(DATABASE_NAME);
process.env.DATABASE_URL = getDatabaseUrl(DATABASE_NAME);
await import('../../dev/main.js');
