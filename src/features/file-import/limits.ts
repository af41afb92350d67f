const MB = 2 ** 20;
const GB = 2 ** 30;

/** Each lies well above real use. docs/import-export.md states them. */
export const LIMITS = {
  fileBytes: 64 * GB,
  /** What one chosen file may unpack to, counting only the entries that are read. */
  unpackedBytes: 32 * GB,
  /** One GPX or TCX file. */
  trackFileBytes: 2 * GB,
  /** What has to be held whole: a FIT file, Strava's list, or a zip compressed inside a zip. */
  wholeBytes: 128 * MB,
  /** Tracks and Health records pack to a fortieth at most; only padding packs this well. */
  packingRatio: 400,
  archiveDepth: 4,
  archiveEntries: 250_000,
  xmlDepth: 64,
  xmlTextLength: 8 * MB,
  pointsInWalk: 250_000,
};

export function formatBytes(bytes: number): string {
  return bytes >= GB ? `${bytes / GB} GB` : `${bytes / MB} MB`;
}
