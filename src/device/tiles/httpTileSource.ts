import type { TileSource } from '../../services/tileSource';

export const OPEN_FREE_MAP = 'https://tiles.openfreemap.org/planet';

export function httpTileSource(request: typeof fetch, address: string): TileSource {
  return {
    addressFor: () => address,
    async get(url, signal) {
      // A cookie could tie one download to another, and a redirect tell a host that wasn't named.
      const reply = await request(url, { signal, credentials: 'omit', redirect: 'error' });
      return {
        status: reply.status,
        bytes: new Uint8Array(await reply.arrayBuffer()),
        retryAfter: reply.headers.get('Retry-After'),
      };
    },
  };
}
