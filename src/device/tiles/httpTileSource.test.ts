import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { httpTileSource } from './httpTileSource';

test('a redirect is not followed, since it could lead to a host that the user wasn’t told of', async () => {
  const asked = [];
  const server = createServer((request, response) => {
    asked.push(request.url);
    response.writeHead(asked.length > 1 ? 200 : 302, { Location: '/elsewhere' }).end();
  }).listen(0, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, 'listening');
  const address = `http://127.0.0.1:${server.address().port}/planet`;

  const reply = httpTileSource(fetch, address).get(address, new AbortController().signal);
  await expect(reply).rejects.toThrow();
  expect(asked).toEqual(['/planet']);
});
