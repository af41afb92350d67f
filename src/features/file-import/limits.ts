const MB = 2 ** 20;
const GB = 2 ** 30;

/** Each lies well above real use. docs/import-export.md states them. */
export const LIMITS = {
  fileBytes: 64 * GB,
  /** What one chosen file may unpack to, counting only the entries that are read. */
  unpackedBytes: 32 * GB,
  /** What has to be held whole: Strava's list or a Fog of World tile. */
  wholeBytes: 32 * MB,
  /** Real data packs to about a fortieth at best. This applies beyond `wholeBytes`. */
  packingRatio: 400,
  archiveDepth: 4,
  archiveEntries: 250_000,
  xmlDepth: 64,
  xmlTextLength: 8 * MB,
  tracksInFile: 100_000,
  pointsInWalk: 250_000,
  heartRatesInExport: 20_000_000,
};

export function formatBytes(bytes: number): string {
  return bytes >= GB ? `${bytes / GB} GB` : `${bytes / MB} MB`;
}
