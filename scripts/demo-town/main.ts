import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { toMapFeatures } from './layers';
import { readOsm } from './osm';
import { packStreets } from './streets';
import { cutTiles } from './tiles';

const TILES = 'dev/browser/public/data/tiles';
const STREETS = 'dev/stand-ins/data/streets.json';

const [extract] = process.argv.slice(2);
if (!extract) {
  console.error('Usage: npm run data:demo-town -- FILE.osm.pbf (an extract of Neubrandenburg)');
  process.exit(1);
}

const features = readOsm(extract);
writeFileSync(STREETS, JSON.stringify(packStreets(features)));

rmSync(TILES, { recursive: true, force: true });
for (const { path, bytes } of cutTiles(features.flatMap(toMapFeatures))) {
  mkdirSync(dirname(join(TILES, path)), { recursive: true });
  writeFileSync(join(TILES, path), bytes);
}
console.log(`Wrote ${STREETS} and ${TILES}.`);
