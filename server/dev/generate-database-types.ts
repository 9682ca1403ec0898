import { execFileSync } from 'node:child_process';
import { dropDatabase, prepareDatabase } from './databases.js';

const databaseName = `holdfast_codegen_${process.pid}`;
try {
  const databaseUrl = await prepareDatabase(databaseName);
  execFileSync('kysely-codegen', ['--url', databaseUrl], { stdio: 'inherit' });
} finally {
  await dropDatabase(databaseName);
}
