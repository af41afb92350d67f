import { importFiles } from '../../dev/replay/replay';
import { HOME, straightRoute } from '../../dev/stand-ins/node/paths';
import type { Walker } from '../../dev/stand-ins/node/walker';
import { fogOfWorldTiles, zipBytes } from '../../dev/stand-ins/sampleFiles';
import { shifted } from '../../dev/stand-ins/town/paths';
import { latToY, lonToX } from '../../src/geo/mercator';
import { PATCHES_ACROSS } from '../../src/geo/patch';
import { fileOf, writeWhole } from '../../src/services/files';

/** Uses the app until it holds every kind of record, a spare copy, and a deleted walk and spot. */
export async function makeEveryKind(walker: Walker) {
  const { features, standIns } = walker;
  const { walks, recorder, settings, spots, streets } = features;
  standIns.entitlements.setPlan('pro');
  await features.steps.requestAccess();
  await features.media.requestAccess();
  await walker.reopen();
  await settings.prefer('units', 'mi');
  await settings.prefer('stepGoal', 9000);
  await settings.prefer('maxHr', 180);

  const [place] = await features.discoveries.near(HOME);
  await recorder.start();
  await walker.follow([shifted(place, -200, 0), place]);
  await recorder.pause();
  await walker.wait(60_000);
  await recorder.resume();
  await walker.follow([place, shifted(place, 0, 100)]);
  // Another app's copy, which Finish sets aside.
  await walker.importWalk([shifted(place, -200, 0), place], {
    startedAt: recorder.active.get()!.startedAt,
    title: 'Spare',
  });
  const { id, startedAt } = await recorder.finish();
  standIns.photoLibrary.add([{ takenAt: startedAt + 50_000, position: HOME }]);
  const beats = [0, 1, 2].map((i) => ({ t: startedAt + 30_000 + i * 5000, bpm: 110 + i }));
  await features.db.transaction((tx) => features.heartRate.save(tx, id, beats));
  await walks.rename(id, 'Größte “Runde” 散歩 🚶');
  await walks.setCuts(id, [{ startedAt, endedAt: startedAt + 10_000 }]);
  await walks.setCountVehicle(id, true);
  await features.sharing.prepare(id, { showEverything: false });

  const fiji = straightRoute({ lengthM: 300, from: { lat: -16.8, lon: 179.999 } });
  await walker.importWalk(fiji, { healthSampleId: '6F9619FF-8B86-4011-B42D-00C04FC964FF' });
  await walks.delete((await walker.importWalk()).id);

  const photoUri = await writeWhole(
    features.files,
    'cache',
    'bench.jpg',
    Uint8Array.of(255, 216, 0, 10),
  );
  await spots.pin({ ...HOME, title: 'Bench', note: 'Sunny\nat noon', photoUri }, id);
  await spots.delete(await spots.pin({ ...HOME, title: 'Gone', note: '', photoUri: null }, null));
  await streets.moveHome(shifted(HOME, 50, 50));
  await streets.block({ ...HOME, name: 'Marktplatz' });

  const [x, y] = [lonToX(13.3), latToY(53.6)].map((part) => Math.floor(part * PATCHES_ACROSS));
  const tiles = Object.entries(
    fogOfWorldTiles([
      [x, y],
      [x + 1, y],
    ]),
  );
  const zip = zipBytes(Object.fromEntries(tiles.map(([name, bytes]) => [`Sync/${name}`, bytes])));
  await importFiles(walker, [fileOf('Sync.zip', zip)]);
  await walker.reopen();
  await walker.wait(60_000);
}

/** Every record, route and mask, as plain JSON. */
export async function contentsOf({ features: { db, ledger, walks, fog } }: Walker) {
  const records = [];
  for (const { kind, id } of await db.all<any>('SELECT kind, id FROM ledger ORDER BY kind, id')) {
    const { read, backupOnly = false } = ledger.kinds.get(kind)!;
    const body = await read(db, id);
    const bytes = body?.bytes ? Buffer.from(body.bytes).toString('base64') : null;
    records.push({ kind, id, backupOnly, value: body?.value ?? null, bytes });
  }
  const routeEnds = [];
  for (const { id } of await walks.list())
    for (const { fixes, ...segment } of await walks.route(id))
      routeEnds.push({ ...segment, fixes: fixes.length, last: fixes.at(-1) });
  const cells = Object.fromEntries([...fog.cleared()].map(([cell, mask]) => [cell, mask.join()]));
  return { records, routeEnds, cells };
}
