import type { HonoContext } from './hono-environment.ts';

/** The address that the outermost trusted proxy saw. Earlier X-Forwarded-For entries are forgeable. */
export function getClientAddress(c: HonoContext): string {
  const forwardedAddresses = c.req.header('X-Forwarded-For')?.split(',') ?? [];
  const addresses = [...forwardedAddresses, c.env.incoming.socket.remoteAddress];
  const clientIndex = addresses.length - 1 - c.var.dependencies.trustedProxyCount;
  return addresses[Math.max(0, clientIndex)]?.trim() ?? 'unknown';
}
