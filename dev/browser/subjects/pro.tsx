import { aYearBefore } from '../../../src/features/on-this-day/onThisDay';
import { dateIn, DAY_MS, MINUTE_MS } from '../../../src/time/localDate';
import type { Plan } from '../../stand-ins/entitlements';
import { HOME, nearbyPaths, strollPath } from '../../stand-ins/town/demoTown';
import { shifted } from '../../stand-ins/town/paths';
import { Button, Buttons, Choice, Note, Toggle } from '../panel/controls';
import { addPastWalk } from '../simulator/outings';
import type { Phone } from '../simulator/phone';
import { useSimulator, useValue, type Simulator } from '../simulator/simulator';
import type { Subject } from '../simulator/subject';

const PLANS = [
  ['free', 'Free'],
  ['pro', 'Pro'],
  ['lapsed', 'Lapsed'],
] as const;
const TURNS = [
  [0, 'Ahead'],
  [90, 'Right'],
  [180, 'Back'],
  [270, 'Left'],
] as const;

function Subscription() {
  const { services, features, clock, whileAway } = useSimulator();
  const { entitlements, compass } = services;
  const standing = useValue(features.pro.standing);
  const awaitsRestore = useValue(entitlements.receipt)?.onThisPhone === false;
  const plan = {
    ...entitlements.plan,
    set: (next: Plan) => whileAway(() => entitlements.setPlan(next)),
  };
  const skip = (ms: number) => whileAway(() => clock.advance(ms));
  return (
    <>
      <Choice<Plan> label="Plan" live={plan} options={PLANS} />
      <Toggle label="Refuse purchases" live={entitlements.refusing} />
      <Choice<number> label="Compass" live={compass.turnDeg} options={TURNS} />
      <Buttons>
        <Button label="Next day" icon="calendar" onPress={() => skip(DAY_MS)} />
        <Button
          label="Skip to expiry"
          icon="clock"
          disabled={standing !== 'pro'}
          onPress={() => skip((entitlements.receipt.get()?.expiresAt ?? 0) - clock.now())}
        />
        <Button label="Buy on another phone" icon="star" onPress={() => plan.set('elsewhere')} />
      </Buttons>
      <Note>
        {awaitsRestore
          ? 'A subscription is waiting. Tap Restore on the Paywall.'
          : 'In airplane mode the app goes by the last plan that it saw, for 7 days.'}
      </Note>
    </>
  );
}

const subscribe = ({ standIns }: Phone) => standIns.entitlements.setPlan('pro');

async function standNearAPlace({ features, walker }: Simulator) {
  await features.pro.check();
  const [nearest] = await features.discoveries.near(HOME);
  walker.placeAt(shifted(nearest!, 0, 35));
}

async function addProHistory(simulator: Simulator) {
  const { features, services, clock } = simulator;
  const [park, ramparts] = nearbyPaths();
  await features.pro.check();

  const today = dateIn(clock.timeZone(), clock.now());
  // A walk's date is that of its town, which may not be this computer's. Midday is safe in both.
  const midday = Date.parse(`${aYearBefore(today).from}T10:00Z`);
  services.photoLibrary.permission.set('granted');
  services.photoLibrary.add(
    [2, 6, 9].map((minutes) => ({ takenAt: midday + minutes * MINUTE_MS, position: null })),
  );
  await addPastWalk(simulator, park, {
    daysAgo: (clock.now() - midday) / DAY_MS,
    title: 'Down to the park',
  });
  await addPastWalk(simulator, ramparts, { daysAgo: 2, title: 'Along the ramparts' });
  const stroll = await addPastWalk(simulator, strollPath(), { title: 'Round the old town' });

  const photoUri = await features.camera.choosePhoto('library');
  const words = { title: 'The bench by the wall', note: 'In the sun until seven.' };
  await features.spots.pin({ ...words, photoUri, ...strollPath().at(-1)! }, stroll.id);
  simulator.whileAway(() => undefined);
}

export const proSubject: Subject = {
  sections: [{ tab: 'Services', title: 'Pro', Controls: Subscription }],
  scenarios: [
    {
      id: 'pro-gate',
      check: 5,
      title: 'Pro gate',
      next: 'You are a free user. Open Explore and tap Badges. The Paywall opens.',
    },
    {
      id: 'discovery',
      check: 6,
      title: 'Discovery collected',
      next: 'You have Pro, and a church lies 35 m away. Tap Start walk, click the map a few streets off, then tap Finish. The summary lists the church.',
      before: subscribe,
      after: standNearAPlace,
    },
    {
      id: 'rain-badge',
      check: 7,
      title: 'Rain badge',
      next: 'You have Pro, and it is raining. Press Walk 500 m on the Walker tab, then tap Finish in the app. The summary lists the Rain walk badge.',
      before(phone) {
        subscribe(phone);
        phone.standIns.weatherProvider.condition.set('rain');
      },
    },
    {
      id: 'pro-history',
      title: 'Pro, with things collected',
      next: 'Open Explore for discoveries, badges, a spot and the walk of a year ago. Then choose Lapsed on the Services tab to see them read-only.',
      before: subscribe,
      after: addProHistory,
    },
  ],
};
