import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';

/** Some proxies append `192.0.2.1:4711` or `[2001:db8::1]:4711`. */
function removePort(address: string): string {
  return address.replace(/^(?:\[(.+)\]|([\d.]+))(?::\d+)?$/, '$1$2');
}

/**
 * Returns the address that connected to the outermost trusted proxy. Entries of
 * X-Forwarded-For to the left of it come from the client, and are ignored.
 */
export function getClientAddress(
  context: Context,
  trustedProxyCount: number,
): string {
  const socketAddress = getConnInfo(context).remote.address ?? '';
  const forwardedAddresses =
    context.req.header('X-Forwarded-For')?.split(',') ?? [];
  const address = [...forwardedAddresses, socketAddress].at(
    -1 - trustedProxyCount,
  );
  return removePort(address?.trim() ?? socketAddress);
}
