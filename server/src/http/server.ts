import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import compression from 'compression';
import type { Hono } from 'hono';
import { StartupError } from '../config.js';

/** Above the 60 s of common load balancers, which would otherwise reuse a closed connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const CLOSE_POLL_INTERVAL_MS = 50;

/** `compression` needs only Node's request and response, though its types name those of Express. */
type NodeMiddleware = (
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
) => void;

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
  // hono/compress turns every body into a web stream, which survives minor garbage
  // collections, and it ignores its size threshold without a Content-Length.
  const compress = compression() as NodeMiddleware;
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    (request, response) => {
      compress(request, response, () => void handleRequest(request, response));
    },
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
