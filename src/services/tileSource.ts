import type { LatLon } from '../geo/coordinates';

export interface TileReply {
  status: number;
  bytes: Uint8Array;
  /** The `Retry-After` header. */
  retryAfter: string | null;
}

/** A server of vector tiles in the OpenMapTiles schema. */
export interface TileSource {
  /** The address of the TileJSON whose tiles cover a point. Asking sends nothing. */
  addressFor(point: LatLon): string;
  /** Rejects if no whole reply arrives. */
  get(url: string, signal: AbortSignal): Promise<TileReply>;
}
