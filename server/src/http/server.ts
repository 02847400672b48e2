import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';
import { StartupError } from '../config.js';

/** Above the 60 s of common load balancers, which would otherwise reuse a closed connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const CLOSE_POLL_INTERVAL_MS = 50;

interface HttpServer {
  port: number;
  /** Stops accepting connections, and resolves when requests in flight have finished. */
  close(): Promise<void>;
}

export async function startHttpServer(
  app: Pick<Hono, 'fetch'>,
  host: string,
  port: number,
): Promise<HttpServer> {
  const handleRequest = getRequestListener(app.fetch);
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    (request, response) => void handleRequest(request, response),
  );
  await once(server.listen(port, host), 'listening').catch((error: unknown) => {
    throw new StartupError(
      `Cannot listen on HOST ${host} and PORT ${port}: ${String(error)}`,
    );
  });
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      // close() ends only the connections that are idle when it is called.
      const timer = setInterval(() => {
        server.closeIdleConnections();
      }, CLOSE_POLL_INTERVAL_MS);
      await once(server.close(), 'close');
      clearInterval(timer);
    },
  };
}
