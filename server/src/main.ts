import { readConfig } from './config.js';
import { createConfiguredGateway } from './configured-gateway.js';
import { createLogger } from './logger.js';
import { drainOnSignal, startServer } from './server.js';
import { exitWithError } from './startup-error.js';

async function main(): Promise<void> {
  const config = readConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const gateway = createConfiguredGateway(config);
  const server = await startServer({ config, logger, gateway, purchaseVerifier: null });
  drainOnSignal(server, logger);
  logger.info({ host: config.HOST, port: server.port }, 'Server listening');
}

await main().catch(exitWithError);
