import { writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { withoutDuplicates } from '../../src/features/discoveries/place';
import { reachablePlaces } from '../../src/features/discoveries/placeRules';
import { messageOf } from '../../src/text/messageOf';
import { readExtract } from './extract';
import { packPlaces } from './packPlaces';

const TARGET = join(__dirname, '../../assets/data/places.db');

/** "new-york-latest.osm.pbf" is shown in the app as "New York". */
function areaName(path: string) {
  const words = basename(path)
    .replace(/(-latest|-\d+)?\.osm.*$/, '')
    .split(/[-_]/);
  return words.map((word) => word.charAt(0).toUpperCase() + word.slice(1)).join(' ');
}

async function main(paths: string[]) {
  if (paths.length === 0) throw new Error('Usage: npm run data:places -- FILE.osm.pbf...');
  const areas = [];
  for (const path of paths) {
    const { candidates, ways, isInside } = await readExtract(path);
    const places = (await reachablePlaces(candidates, ways)).filter(isInside);
    console.log(`${areaName(path)}: ${places.length} places`);
    if (places.length > 0) areas.push({ name: areaName(path), places });
  }
  if (areas.length === 0) throw new Error('These files hold no places, so nothing was written.');
  const coverage = areas.map(({ name, places }) => ({ name, places: places.length }));
  writeFileSync(
    TARGET,
    packPlaces(withoutDuplicates(areas.flatMap((area) => area.places)), coverage),
  );
}

main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(messageOf(error));
  process.exitCode = 1;
});
