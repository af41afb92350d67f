import { strToU8 } from 'fflate';
import { readFiles } from '../../dev/replay/replay';
import { storedRoute } from '../../src/geo/packedRoute';
import { fileOf } from '../../src/services/files';
import { DAY_MS } from '../../src/time/localDate';
import { fixesAlong, pathThrough, START_AT } from './createTestWalker';

export { importFiles } from '../../dev/replay/replay';
export * from '../../dev/stand-ins/sampleFiles';

export const file = (name, content) =>
  fileOf(name, typeof content === 'string' ? strToU8(content) : content);

/** Eastwards along a street of its own for each day, with times and places that every format can hold. */
export function street(daysAgo = 1, { fromM = 0, lengthM = 420, afterS = 0, speedMps = 1.4 } = {}) {
  const path = pathThrough([
    [fromM, daysAgo * 200],
    [fromM + lengthM, daysAgo * 200],
  ]);
  const startedAt = START_AT - daysAgo * DAY_MS + afterS * 1000;
  return fixesAlong(path, { startedAt, speedMps, stepM: speedMps * 10 }).map((fix) => ({
    t: Math.round(fix.t / 1000) * 1000,
    lat: Number(fix.lat.toFixed(6)),
    lon: Number(fix.lon.toFixed(6)),
    accuracyM: null,
    altitudeM: null,
  }));
}

/** 840 m in ten minutes, with a pause of ten minutes and 80 m in the middle. */
export const withPause = (daysAgo = 1) => [
  street(daysAgo),
  street(daysAgo, { fromM: 500, afterS: 900 }),
];

export async function previewOf({ features: { fileImport } }, files) {
  await fileImport.open(files);
  return fileImport.stage.get().preview;
}

export async function read(files, cache?) {
  const { finds, skipped } = await readFiles(files, cache);
  return { finds, recordings: finds.map((find) => find.recording), skipped };
}

export const fogOf = ({ features }) =>
  new Map(
    [...features.fog.cleared()]
      .filter(([, mask]) => mask.some(Boolean))
      .map(([cell, mask]) => [cell, mask.join()]),
  );

export const storedSegments = ({ route }) => storedRoute(route).map(({ fixes }) => fixes);
