import { z } from 'zod';
import { createQueue } from '../../live/queue';
import type { Unsubscribe } from '../../live/signal';
import type { Clock, Network } from '../../services/system';
import type { TileReply, TileSource } from '../../services/tileSource';
import { formatDuration } from '../../text/format';
import { readTile, type TileContent } from './readTile';
import { TILE_ZOOM, tileX, tileY, type TileId } from './tileGrid';

export const TIMEOUT_MS = 60_000;
/** The most that OpenFreeMap asks an app to make. */
const REQUESTS_AT_ONCE = 3;
const DEFAULT_REST_MS = 60_000;
const CANCELLED = 'The download was cancelled.';
const OFFLINE = 'This phone is offline.';

const tileJson = z.object({ tiles: z.array(z.string()).min(1) });

export interface TileClientDeps {
  tileSource: TileSource;
  network: Network;
  clock: Clock;
}

export const hostOf = (url: string) => new URL(url).host;
export const partMissing = (url: string) =>
  new Error(`${hostOf(url)} is missing part of this area’s map.`);

/** Asks the tile server, and turns each way of failing into words. It never retries by itself. */
export function createTileClient({ tileSource, network, clock }: TileClientDeps) {
  // Tiles read side by side would each take their slice of the same frame.
  const inTurn = createQueue();
  let restUntil = 0;

  const busy = (host: string) =>
    new Error(
      `${host} is busy. Try again in ${formatDuration(Math.ceil((restUntil - clock.now()) / 1000))}.`,
    );

  function restAfter({ retryAfter }: TileReply) {
    const asked = Number(retryAfter) * 1000 || Date.parse(retryAfter ?? '') - clock.now();
    restUntil = clock.now() + (asked > 0 ? asked : DEFAULT_REST_MS);
  }

  function send(url: string, signal: AbortSignal): Promise<TileReply> {
    const request = new AbortController();
    const stops: Unsubscribe[] = [];
    return new Promise<TileReply>((resolve, reject) => {
      // Without waiting for the request, which may never settle if it is aborted amid its body.
      const giveUp = (reason: string, cause?: unknown) => {
        reject(new Error(reason, { cause }));
        request.abort();
      };
      const onCancel = () => giveUp(CANCELLED);
      signal.addEventListener('abort', onCancel);
      stops.push(
        () => signal.removeEventListener('abort', onCancel),
        clock.after(TIMEOUT_MS, () => giveUp(`${hostOf(url)} took too long to answer.`)),
        network.online.subscribe((online) => online || giveUp(OFFLINE)),
      );
      tileSource
        .get(url, request.signal)
        .then(resolve, (cause: unknown) => giveUp(`${hostOf(url)} could not be reached.`, cause));
    }).finally(() => stops.forEach((stop) => stop()));
  }

  async function get(url: string, signal: AbortSignal): Promise<Uint8Array> {
    const host = hostOf(url);
    if (signal.aborted) throw new Error(CANCELLED);
    if (!network.online.get()) throw new Error(OFFLINE);
    if (clock.now() < restUntil) throw busy(host);
    const reply = await send(url, signal);
    // Servers answer for open sea with no content, under either status.
    if (reply.status === 200 || reply.status === 204) return reply.bytes;
    if (reply.status === 404) throw partMissing(url);
    if (reply.status !== 429 && reply.status !== 503)
      throw new Error(`${host} answered with error ${reply.status}.`);
    restAfter(reply);
    throw busy(host);
  }

  return {
    /** The pattern of the tiles' addresses, which changes with each edition of the map. */
    async templateAt(address: string, signal: AbortSignal): Promise<string> {
      const text = new TextDecoder().decode(await get(address, signal));
      try {
        const template = tileJson.parse(JSON.parse(text)).tiles[0]!;
        // The user agreed to one host, and no other may learn where they are.
        if (new URL(template).origin === new URL(address).origin) return template;
      } catch (cause) {
        throw new Error(
          `${hostOf(address)} did not answer with a map. This network may need a sign-in.`,
          { cause },
        );
      }
      throw new Error(`${hostOf(address)} keeps its map on another host, which was not asked.`);
    },

    /** After a failure it starts no more requests, and lets those under way hand their tiles in. */
    async fetchTiles(
      template: string,
      tiles: readonly TileId[],
      signal: AbortSignal,
      take: (tile: TileId, content: TileContent | null) => Promise<void>,
    ) {
      async function fetchOne(tile: TileId) {
        const url = template
          .replace('{z}', `${TILE_ZOOM}`)
          .replace('{x}', `${tileX(tile)}`)
          .replace('{y}', `${tileY(tile)}`);
        const bytes = await get(url, signal);
        if (bytes.length === 0) return null;
        return inTurn(() => readTile(tile, bytes)).catch((cause: unknown) => {
          throw new Error(`${hostOf(url)} sent a damaged part of the map.`, { cause });
        });
      }

      const waiting = [...tiles];
      const failures: unknown[] = [];
      async function work() {
        while (waiting.length > 0 && failures.length === 0) {
          const tile = waiting.shift()!;
          await fetchOne(tile)
            .then((content) => take(tile, content))
            .catch((error: unknown) => failures.push(error));
        }
      }
      await Promise.all(Array.from({ length: REQUESTS_AT_ONCE }, work));
      if (failures.length > 0) throw failures[0];
    },
  };
}
