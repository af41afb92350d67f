import { chunksOf } from '../../../src/features/file-import/formats/chunks';
import { readGpx } from '../../../src/features/file-import/formats/gpx';
import type { LatLon } from '../../../src/geo/coordinates';
import { HOME, strollPath } from '../../stand-ins/town/demoTown';
import { isInTown, TOWN_NAME } from '../../stand-ins/town/extent';
import { cutAt, gapM, shifted } from '../../stand-ins/town/paths';
import { randomStreetPath } from '../../stand-ins/town/streetWalks';
import {
  Button,
  Buttons,
  Choice,
  Field,
  FileButton,
  Note,
  PERMISSION_OPTIONS,
  PermissionSelect,
  Problem,
  Select,
  Toggle,
} from '../panel/controls';
import { sourceOf } from '../simulator/files';
import { ensureRecording, recordAlong } from '../simulator/outings';
import { useSimulator, useValue, type Simulator } from '../simulator/simulator';
import type { Subject } from '../simulator/subject';
import { INSTANT } from '../simulator/walker';
import { PLACES, walkingScenarios } from './walkingScenarios';

const SPEEDS = [
  [1, '1×'],
  [10, '10×'],
  [30, '30×'],
  [100, '100×'],
  [INSTANT, 'Instant'],
] as const;
const NOISES = [
  [0, 'None'],
  [5, '5 m'],
  [12, '12 m'],
  [50, '50 m'],
] as const;
const CLICKS = [
  ['walk', 'Walks'],
  ['drive', 'Drives'],
  ['jump', 'Jumps'],
] as const;
const LOCATION_ACCESS = [
  ...PERMISSION_OPTIONS,
  ['approximate', 'Approximate only'],
  ['off', 'Off for all apps'],
] as const;
const ANSWERS = [
  ['granted', 'Allow'],
  ['approximate', 'Allow, not precise'],
  ['denied', 'Don’t allow'],
] as const;

/** The same way each time from the same spot: along streets in the demo town, and east elsewhere. */
function wander(from: LatLon, lengthM: number) {
  if (!isInTown(from)) return [from, shifted(from, lengthM, 0)];
  if (gapM(from, HOME) < 20) return cutAt([from, ...strollPath()], lengthM);
  const seed = Math.round((from.lat + from.lon) * 1e5);
  return cutAt([from, ...randomStreetPath({ seed, lengthM: 4 * lengthM, from })], lengthM);
}

async function playGpx(simulator: Simulator, file: File) {
  const recordings = await readGpx(chunksOf(sourceOf(file, file.name)));
  const fixes = recordings
    .map(({ route }) => route.flatMap((segment) => segment.fixes))
    .find((track) => track.length > 1);
  if (!fixes) throw new Error('This file has no track with times to play.');
  await ensureRecording(simulator, fixes[0]!);
  simulator.walker.placeAt(fixes[0]!);
  await simulator.walker.play(fixes);
}

function readPoint(text: string): LatLon {
  const [lat = NaN, lon = NaN, ...more] = text
    .trim()
    .split(/[,\s]+/)
    .map(parseFloat);
  if (Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && more.length === 0) return { lat, lon };
  throw new Error('Type a latitude and a longitude, such as 48.858, 2.294.');
}

function Moves() {
  const simulator = useSimulator();
  const { walker, mapClick } = simulator;
  const moving = useValue(walker.journey) !== null;
  return (
    <>
      <Choice label="A click on the map" live={mapClick} options={CLICKS} />
      <Choice label="Speed" live={walker.speed} options={SPEEDS} />
      <Buttons>
        <Button
          label="Walk 500 m"
          icon="route"
          onPress={() => recordAlong(simulator, wander(walker.body.get(), 500))}
        />
        <Button
          label="Repeat last route"
          icon="refresh"
          disabled={moving || walker.lastRoute().length === 0}
          onPress={() => recordAlong(simulator, walker.lastRoute())}
        />
        <Button label="Stand for 15 min" icon="clock" onPress={() => walker.stand(15 * 60)} />
        <FileButton
          label="Play a GPX file"
          accept=".gpx"
          onFiles={([file]) => playGpx(simulator, file!)}
        />
      </Buttons>
    </>
  );
}

function Position() {
  const { walker, ownPosition, services } = useSimulator();
  const places = Object.entries(PLACES).map(([name, point]) => [point, name] as const);
  const nearPlace = () =>
    places.find(([point]) => gapM(point, walker.body.get()) < 10_000)?.[0] ?? null;
  function jumpTo(point: LatLon) {
    ownPosition.on.set(false);
    walker.placeAt(point);
  }
  const place = {
    get: nearPlace,
    set: (point: LatLon | null) => point && jumpTo(point),
    subscribe: (listener: (point: LatLon | null) => void) =>
      walker.body.subscribe(() => listener(nearPlace())),
  };
  return (
    <>
      <Choice label="GPS noise" live={services.location.noiseM} options={NOISES} />
      <Select label="Place" live={place} options={[...places, [null, 'Somewhere else']]} />
      <Field
        label="Coordinates"
        placeholder="48.858, 2.294"
        onSubmit={(text) => jumpTo(readPoint(text))}
      />
      <Toggle label="Use this browser’s position" live={ownPosition.on} />
      <Problem>{useValue(ownPosition.problem)}</Problem>
    </>
  );
}

function BaseMap() {
  return (
    <>
      <Toggle label="Online world map" live={useSimulator().onlineMap} />
      <Note>{TOWN_NAME} is built in. The rest of the world comes from OpenFreeMap.</Note>
    </>
  );
}

function Permissions() {
  const { location, notifier } = useSimulator().services;
  return (
    <>
      <PermissionSelect label="Location" live={location.permission} options={LOCATION_ACCESS} />
      {useValue(location.permission) === 'undetermined' && (
        <Select label="Answer to its prompt" live={location.answer} options={ANSWERS} />
      )}
      <PermissionSelect
        label="Notifications"
        live={notifier.permission}
        options={PERMISSION_OPTIONS}
      />
    </>
  );
}

export const walkingSubject: Subject = {
  sections: [
    { tab: 'Walker', title: 'Moves', Controls: Moves },
    { tab: 'Walker', title: 'Position', Controls: Position },
    { tab: 'Walker', title: 'Base map', Controls: BaseMap },
  ],
  Permissions,
  scenarios: walkingScenarios,
  connect({ features, walker }) {
    // "Last route" means one recorded walk, however many clicks it took.
    let walkId: string | undefined;
    features.recorder.active.subscribe((walk) => {
      if (walk?.id !== walkId) walker.endRoute();
      walkId = walk?.id;
    });
  },
};
