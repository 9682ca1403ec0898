import { execFileSync } from 'node:child_process';
import { chown } from 'node:fs/promises';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import {
  createTemporaryDirectory,
  findFreePort,
  startProgram,
} from '../../operations/support/programs.js';

const BUILT_MIGRATE_PATH = path.join(import.meta.dirname, '../../../dist/src/cli/migrate.js');
const SIGNAL_BY_SHUTDOWN_MODE = { fast: 'SIGINT', immediate: 'SIGQUIT' } as const;

function readCommandOutput(command: string, ...args: string[]) {
  return execFileSync(command, args, { encoding: 'utf8' }).trim();
}

/** PostgreSQL refuses to run as root, so root gives `directory` to the `postgres` account. */
async function assignOwner(directory: string) {
  if (process.getuid?.() !== 0) {
    return {};
  }
  const uid = Number(readCommandOutput('id', '-u', 'postgres'));
  const gid = Number(readCommandOutput('id', '-g', 'postgres'));
  await chown(directory, uid, gid);
  return { uid, gid };
}

/** Starts a migrated cluster that the test may stop. It is deleted when the test finishes. */
export async function startPostgresCluster() {
  const binaryDirectory = readCommandOutput('pg_config', '--bindir');
  const dataDirectory = await createTemporaryDirectory();
  const port = await findFreePort();
  const options = {
    ...(await assignOwner(dataDirectory)),
    cwd: dataDirectory,
    env: { PGDATA: dataDirectory, PGPORT: String(port), LC_ALL: 'C' },
  };

  const initdbArgs = ['--auth=trust', '--username=postgres', '--encoding=UTF8', '--no-sync'];
  execFileSync(path.join(binaryDirectory, 'initdb'), initdbArgs, options);

  async function startPostgres() {
    const args = ['--listen_addresses=127.0.0.1', '--unix_socket_directories='];
    const program = startProgram(path.join(binaryDirectory, 'postgres'), args, options);
    // SIGKILL would leave its shared memory allocated.
    onTestFinished(async () => {
      await program.stop(SIGNAL_BY_SHUTDOWN_MODE.immediate);
    });
    await program.waitForOutput('ready to accept connections');
    return program;
  }

  let postgres = await startPostgres();
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  execFileSync(process.execPath, [BUILT_MIGRATE_PATH], { env: { DATABASE_URL: url } });
  return {
    url,
    /** An `immediate` shutdown is a crash: the next start replays the write-ahead log. */
    stop: (mode: keyof typeof SIGNAL_BY_SHUTDOWN_MODE) =>
      postgres.stop(SIGNAL_BY_SHUTDOWN_MODE[mode]),
    start: async () => {
      postgres = await startPostgres();
    },
  };
}
