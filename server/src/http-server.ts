import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { StartupError } from './startup-error.js';

/** Longer than a proxy's own idle timeout, so that it never reuses a connection as it closes. */
const KEEP_ALIVE_TIMEOUT_MS = 130_000;
const IDLE_CHECK_INTERVAL_MS = 100;

interface HttpServer {
  port: number;
  /** Refuses new connections. Resolves when the requests in progress have been answered. */
  stop: () => Promise<void>;
}

export async function startHttpServer(
  app: RequestListener,
  host: string,
  port: number,
): Promise<HttpServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  await once(server.listen(port, host), 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      `Cannot listen on ${host}:${port} (${error.code}). Change HOST or PORT.`,
    );
  });
  return {
    port: (server.address() as AddressInfo).port,
    stop: async () => {
      // `close` ends only the connections that are idle when it is called.
      const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      await once(server.close(), 'close');
      clearInterval(idleCheck);
    },
  };
}
