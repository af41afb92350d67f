import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { gzipSync } from 'node:zlib';
import { tilesInFolder } from '../../dev/stand-ins/node/tileSource';
import { tileSourceStandIn } from '../../dev/stand-ins/tileSource';
import { createLive } from '../../src/live/live';

/** The stand-in tile source behind real HTTP on loopback, compressed as OpenFreeMap's replies are. */
export async function serveTiles(folder: string) {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const reachable = createLive(true);
  const source = tileSourceStandIn({ online: reachable }, tilesInFolder(folder), origin);

  server.on('request', (request, response) => {
    const closed = new AbortController();
    response.on('close', () => closed.abort());
    source.get(origin + request.url, closed.signal).then(
      ({ status, bytes, retryAfter }) => {
        if (retryAfter) response.setHeader('Retry-After', retryAfter);
        if (bytes.length === 0) response.writeHead(status).end();
        else response.writeHead(status, { 'Content-Encoding': 'gzip' }).end(gzipSync(bytes));
      },
      () => response.destroy(),
    );
  });

  return { ...source, reachable, close: () => server.close().closeAllConnections() };
}
