import type { TileSource } from '../../services/tileSource';

export const OPEN_FREE_MAP = 'https://tiles.openfreemap.org/planet';

export function httpTileSource(request: typeof fetch, address: string): TileSource {
  return {
    addressFor: () => address,
    async get(url, signal) {
      // No cookies, with which a server could tie one download to another.
      const reply = await request(url, { signal, credentials: 'omit' });
      return {
        status: reply.status,
        bytes: new Uint8Array(await reply.arrayBuffer()),
        retryAfter: reply.headers.get('Retry-After'),
      };
    },
  };
}
