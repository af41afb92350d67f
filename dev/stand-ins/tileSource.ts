import { createLive } from '../../src/live/live';
import type { TileReply, TileSource } from '../../src/services/tileSource';
import type { World } from './world';

export const STAND_IN_ORIGIN = 'https://demo-town.example';
/** A fault waits for this many tiles, so that there is something to resume. */
export const TILES_BEFORE_A_FAULT = 10;

export type TileFault = 'none' | 'missing' | 'empty' | 'corrupt' | 'busy' | 'silent';

/** A zoom-14 tile's bytes, or null where the map has none. */
export type TileReader = (x: number, y: number) => Promise<Uint8Array | null>;

const reply = (status: number, bytes: Uint8Array = new Uint8Array()): TileReply => ({
  status,
  bytes,
  retryAfter: status === 429 ? '20' : null,
});

const untilAborted = (signal: AbortSignal) =>
  new Promise<never>((_, reject) =>
    signal.addEventListener('abort', () => reject(new Error('Aborted'))),
  );

/** Answers as OpenFreeMap does: addresses that name an edition, and no bytes for a tile it lacks. */
export function tileSourceStandIn(
  { online }: Pick<World, 'online'>,
  read: TileReader,
  origin = STAND_IN_ORIGIN,
) {
  const fault = createLive<TileFault>('none');
  const template = createLive(`${origin}/planet/1/{z}/{x}/{y}.pbf`);
  const requests = createLive<readonly string[]>([]);
  let served = 0;

  const source: TileSource = {
    addressFor: () => `${origin}/planet`,
    async get(url, signal) {
      if (!online.get()) throw new TypeError('Network request failed');
      requests.set([...requests.get(), url]);
      const [, x, y] = /\/14\/(\d+)\/(\d+)\.pbf$/.exec(url) ?? [];
      if (!x) {
        served = 0;
        return reply(200, new TextEncoder().encode(JSON.stringify({ tiles: [template.get()] })));
      }
      if (fault.get() === 'empty') return reply(200);
      const failing = served++ < TILES_BEFORE_A_FAULT ? 'none' : fault.get();
      if (failing === 'missing') return reply(404);
      if (failing === 'busy') return reply(429);
      if (failing === 'silent') return untilAborted(signal);
      const bytes = (await read(Number(x), Number(y))) ?? undefined;
      return reply(200, failing === 'corrupt' ? bytes?.slice(0, -7) : bytes);
    },
  };
  return { ...source, fault, template, requests };
}
