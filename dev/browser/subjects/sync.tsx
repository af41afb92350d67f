import { cloudStoreStandIn, type CloudDisk } from '../../stand-ins/cloudStore';
import { nearbyPaths, strollPath } from '../../stand-ins/town/demoTown';
import { Button, Buttons, Choice, Note, Readout, Toggle } from '../panel/controls';
import { addPastWalk } from '../simulator/outings';
import type { Phone } from '../simulator/phone';
import { useSimulator } from '../simulator/simulator';
import type { Subject } from '../simulator/subject';

const ACCOUNTS = [
  ['personal', 'Mine'],
  ['other', 'Another'],
  [null, 'Signed out'],
] as const;

/** The browser's cache storage, whose writes are whole or absent even if the page reloads. */
function browserCloud(): CloudDisk {
  const open = () => caches.open('cloud');
  return {
    list: async () =>
      (await (await open()).matchAll()).map(({ headers }) => ({
        path: headers.get('x-path')!,
        size: Number(headers.get('x-size')),
      })),
    async read(path) {
      const response = await (await open()).match(`/${path}`);
      return response && new Uint8Array(await response.arrayBuffer());
    },
    async write(path, bytes) {
      const headers = { 'x-path': path, 'x-size': String(bytes.length) };
      await (await open()).put(`/${path}`, new Response(bytes.slice(), { headers }));
    },
    remove: async (path) => void (await (await open()).delete(`/${path}`)),
  };
}

export function syncServices(phone: Phone) {
  return { cloudStore: cloudStoreStandIn(phone, browserCloud()) };
}

function Cloud() {
  const { services, features, name, switchTo } = useSimulator();
  const other = name === 'A' ? 'B' : 'A';
  // A real phone that is put down finishes its sync, whereas this one is about to be unloaded.
  const pickUpOther = () => features.sync.now().then(() => switchTo(other));
  return (
    <>
      <Readout label="In your hand">Phone {name}</Readout>
      <Choice<string | null>
        label="Account"
        live={services.cloudStore.signedInAs}
        options={ACCOUNTS}
      />
      <Toggle label="iCloud storage is full" live={services.cloudStore.full} />
      <Buttons>
        <Button label={`Switch to phone ${other}`} icon="refresh" onPress={pickUpOther} />
      </Buttons>
      <Note>Two phones share one cloud. Turn on iCloud sync in each one’s Settings.</Note>
    </>
  );
}

export const syncSubject: Subject = {
  sections: [{ tab: 'Services', title: 'iCloud', Controls: Cloud }],
  scenarios: [
    {
      id: 'two-phones',
      title: 'Two phones and iCloud',
      next: 'Phone A has synced two walks. Press Switch to phone B on the Services tab, then turn on iCloud sync in the app’s Settings.',
      async after(simulator) {
        await addPastWalk(simulator, nearbyPaths()[0], { daysAgo: 3, title: 'Down to the park' });
        await addPastWalk(simulator, strollPath(), { title: 'Round the old town' });
        await simulator.features.sync.setEnabled(true);
        await simulator.features.sync.now();
      },
    },
  ],
  connect({ name, features, services, whileAway }) {
    // The second phone is there for trying sync, so it comes ready to use.
    if (name === 'A' || features.settings.get().onboarded) return;
    features.settings.update({ onboarded: true });
    whileAway(() => services.location.permission.set('granted'));
  },
};
