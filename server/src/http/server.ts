import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { serve } from '@hono/node-server';
import type { Hono } from 'hono';
import { StartupError } from '../config.js';

export interface HttpServer {
  port: number;
  /** Stops accepting connections, and resolves when requests in flight have finished. */
  close(): Promise<void>;
}

export async function startHttpServer(
  app: Pick<Hono, 'fetch'>,
  hostname: string,
  port: number,
): Promise<HttpServer> {
  const server = serve({ fetch: app.fetch, hostname, port });
  await once(server, 'listening').catch((error: unknown) => {
    throw new StartupError(
      `Cannot listen on HOST ${hostname} and PORT ${port}: ${String(error)}`,
    );
  });
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      await once(server.close(), 'close');
    },
  };
}
