import { httpTileSource, OPEN_FREE_MAP } from '../../../src/device/tiles/httpTileSource';
import { squareAt, tilesIn } from '../../../src/features/areas/tileGrid';
import { createLive } from '../../../src/live/live';
import type { TileSource } from '../../../src/services/tileSource';
import { STAND_IN_ORIGIN, tileSourceStandIn, type TileFault } from '../../stand-ins/tileSource';
import { TOWN_BOUNDS, TOWN_NAME, TOWN_TILES } from '../../stand-ins/town/extent';
import { randomStreetPath } from '../../stand-ins/town/streetWalks';
import { Note, Readout, Select, Toggle } from '../panel/controls';
import { addPastWalk } from '../simulator/outings';
import type { Phone } from '../simulator/phone';
import { useSimulator, useValue } from '../simulator/simulator';
import type { Subject } from '../simulator/subject';

const SLOW_TILE_MS = 1000;

const FAULTS: [TileFault, string][] = [
  ['none', 'Answers'],
  ['missing', 'Lacks a tile (404)'],
  ['empty', 'Sends empty tiles'],
  ['corrupt', 'Sends a corrupt tile'],
  ['busy', 'Is busy (429)'],
  ['silent', 'Stops answering'],
];

export function streetsServices(phone: Phone) {
  const slow = createLive(false);
  const standIn = tileSourceStandIn(phone, async (x, y) => {
    if (slow.get()) await new Promise((resolve) => setTimeout(resolve, SLOW_TILE_MS));
    const { west, east, north, south } = TOWN_TILES;
    if (x < west || x > east || y < north || y > south) return null;
    return new Uint8Array(await (await fetch(`/data/tiles/14/${x}/${y}.pbf`)).arrayBuffer());
  });
  const real = httpTileSource(fetch, OPEN_FREE_MAP);
  const townTiles = new Set(tilesIn(TOWN_BOUNDS));

  const either: TileSource = {
    addressFor: (point) => (townTiles.has(squareAt(point)) ? standIn : real).addressFor(point),
    async get(url, signal) {
      if (url.startsWith(STAND_IN_ORIGIN)) return standIn.get(url, signal);
      if (!phone.onlineMap.get()) throw new TypeError('The online map is switched off.');
      return real.get(url, signal);
    },
  };
  return { tileSource: { ...standIn, ...either, slow } };
}

function TileServer() {
  const { fault, slow, requests } = useSimulator().services.tileSource;
  return (
    <>
      <Select label="The server" live={fault} options={FAULTS} />
      <Toggle label="Slow connection" live={slow} />
      <Readout label="Requests since launch">{useValue(requests).length}</Readout>
      <Note>
        This stand-in serves Get this area in {TOWN_NAME}. Elsewhere the app asks OpenFreeMap, once
        the online map is switched on.
      </Note>
    </>
  );
}

export const streetsSubject: Subject = {
  sections: [{ tab: 'Services', title: 'Tile server', Controls: TileServer }],
  scenarios: [
    {
      id: 'streets',
      title: 'Missed streets',
      next: 'Three walks from home are stored. Tap Get this area on the Map, then Download. Take the stroll and tap Finish: the summary names the streets that it finished.',
      async after(simulator) {
        for (const daysAgo of [1, 2, 3])
          await addPastWalk(simulator, randomStreetPath({ seed: daysAgo, lengthM: 2000 }), {
            daysAgo,
          });
      },
    },
  ],
};
