import type { Logger } from 'pino';
import { createApp } from './app.js';
import type { Config } from './config.js';
import type { Context } from './context.js';
import { checkConnection } from './db/check-connection.js';
import { createDatabase, createPool } from './db/database.js';
import { listPendingMigrations } from './db/migrate.js';
import type { PurchaseVerifier } from './entitlements/purchase-verifier.js';
import { startHttpServer } from './http-server.js';
import { createMailer } from './messaging/mailer.js';
import type { MessageGateway } from './messaging/message-gateway.js';
import { startQueue } from './queue/start-queue.js';
import { exitWithError, StartupError } from './startup-error.js';
import { createTaskGroups, ROUTINE_CONCURRENCY } from './task-groups.js';

/** For requests and job handlers. The queue has connections of its own. */
const DATABASE_CONNECTION_COUNT = 10;
/** Longer than a provider timeout but shorter than a call, which would delay a restart too much. */
const DRAIN_TIMEOUT_MS = 15_000;

interface ServerDependencies {
  config: Config;
  logger: Logger;
  gateway: MessageGateway;
  purchaseVerifier: PurchaseVerifier | null;
}

interface RunningServer {
  port: number;
  /** Resolves when the requests and jobs in progress have finished. */
  stop: () => Promise<void>;
}

async function createContext(config: Config, logger: Logger): Promise<Context> {
  await checkConnection(config.DATABASE_URL);
  const pool = createPool(config.DATABASE_URL, DATABASE_CONNECTION_COUNT, logger);
  const [pendingMigration] = await listPendingMigrations(pool);
  if (pendingMigration !== undefined) {
    await pool.end();
    throw new StartupError(
      `The database at DATABASE_URL lacks migration ${pendingMigration}. Run npm run migrate.`,
    );
  }
  return { db: createDatabase(pool), pool, logger, publicUrl: config.PUBLIC_URL };
}

/** Serves HTTP and runs jobs. Any number of instances can share one database. */
export async function startServer(dependencies: ServerDependencies): Promise<RunningServer> {
  const { config, logger, gateway, purchaseVerifier } = dependencies;
  const context = await createContext(config, logger);

  const smtp = { smtpUrl: config.SMTP_URL, from: config.MAIL_FROM };
  const alertMailer = createMailer({ ...smtp, maxConnections: config.SMTP_MAX_CONNECTIONS });
  const routineMailer = createMailer({ ...smtp, maxConnections: ROUTINE_CONCURRENCY });
  const taskGroups = createTaskGroups(
    context,
    { alertMailer, routineMailer, gateway },
    { maxEmails: config.SMTP_MAX_CONNECTIONS, maxCalls: config.SIP_MAX_CALLS },
  );
  const queue = startQueue(config.DATABASE_URL, taskGroups, logger);

  const app = createApp({
    context,
    purchaseVerifier,
    isQueueStalled: queue.isStalled,
    trustedProxies: config.TRUSTED_PROXIES,
    kannelCallbackSecret: config.kannel?.callbackSecret,
  });
  const httpServer = await startHttpServer(app, config.HOST, config.PORT);

  return {
    port: httpServer.port,
    stop: async () => {
      await Promise.all([httpServer.stop(), queue.stop()]);
      alertMailer.close();
      routineMailer.close();
      await context.pool.end();
    },
  };
}

/** Drains `server` and ends the process on SIGTERM or SIGINT. */
export function drainOnSignal(server: RunningServer, logger: Logger): void {
  const signalReceived = new Promise<NodeJS.Signals>(resolve => {
    // The listeners stay, because npm forwards a signal that the process has already received.
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
  signalReceived
    .then(async signal => {
      logger.info({ signal }, 'Server draining');
      setTimeout(() => {
        logger.warn('Drain timed out; the next instance repeats the interrupted jobs');
        process.exit(1);
      }, DRAIN_TIMEOUT_MS);
      await server.stop();
      logger.info('Server stopped');
      process.exit(0);
    })
    .catch(exitWithError);
}
