import { expect, test } from 'vitest';
import { drawnTiles } from '../../../dev/stand-ins/node/drawnTiles';
import { tileSourceStandIn } from '../../../dev/stand-ins/tileSource';
import { HOME, pathThrough, shifted, straightRoute } from '../../../test/support/createTestWalker';
import { bundling, createProWalker } from '../../../test/support/proWalker';

function edition(places: Record<string, number>) {
  const street = {
    path: pathThrough([
      [-500, 0],
      [1500, 0],
    ]),
    name: 'High Street',
    class: 'minor',
  };
  const poi = Object.entries(places).map(([name, eastM]) => ({
    path: pathThrough([[eastM, 10]]),
    name,
    class: 'attraction',
  }));
  return drawnTiles({ transportation: [street], transportation_name: [street], poi });
}

test('an area’s places join the bundled ones once each, and stay collected after a refresh', async () => {
  let tiles = edition({ 'Old Mill': 100, 'Town Gate (north)': 950 });
  const walker = await createProWalker({
    services: (_, world) => ({
      ...bundling([
        { id: 'n1', name: 'Town Gate', category: 'landmark', ...shifted(HOME, 900, 0) },
      ])(),
      tileSource: tileSourceStandIn(world, (x, y) => tiles(x, y)),
    }),
  });
  const { areas, discoveries } = walker.features;
  const listed = async () =>
    (await discoveries.near(HOME)).map(({ name, collectedAt }) =>
      collectedAt ? `${name} ✓` : name,
    );
  const { area } = await areas.at(HOME);
  expect(await listed()).toEqual(['Town Gate']);

  await areas.get(area);
  expect(await listed()).toEqual(['Old Mill', 'Town Gate']);
  await walker.walk(straightRoute({ lengthM: 300 }));

  tiles = edition({ 'Old mill': 220, 'Town Gate (north)': 950, Fountain: 1200 });
  await areas.get(area);
  expect(await listed()).toEqual(['Old Mill ✓', 'Town Gate', 'Fountain']);
  await walker.walk(straightRoute({ lengthM: 300 }));

  await areas.remove(area.square);
  expect(await listed()).toEqual(['Town Gate']);
  expect(await discoveries.collection.all()).toMatchObject([{ name: 'Old Mill' }]);
});
