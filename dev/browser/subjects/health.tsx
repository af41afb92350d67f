import { counted, formatDistance } from '../../../src/text/format';
import {
  Button,
  Buttons,
  Note,
  PERMISSION_OPTIONS,
  PermissionSelect,
  Readout,
  Select,
  Toggle,
} from '../panel/controls';
import type { Phone } from '../simulator/phone';
import { useSimulator, useValue } from '../simulator/simulator';
import type { Scenario, Subject } from '../simulator/subject';

const TEN_YEARS = 3650;
const HEALTH_ACCESS = [
  ['undetermined', 'Not asked'],
  ['granted', 'Read and write'],
  ['read-only', 'Read only'],
  ['write-only', 'Write only'],
  ['denied', 'Denied'],
] as const;
const SKIES = [
  ['clear', 'Clear'],
  ['cloudy', 'Cloudy'],
  ['rain', 'Rain'],
  ['snow', 'Snow'],
  ['fog', 'Fog'],
  ['wind', 'Wind'],
  ['other', 'Other'],
  ['failing', 'Service is down'],
  ['unavailable', 'Never available'],
] as const;

function Permissions() {
  const { pedometer, healthStore } = useSimulator().services;
  return (
    <>
      <PermissionSelect label="Motion" live={pedometer.permission} options={PERMISSION_OPTIONS} />
      <PermissionSelect label="Health" live={healthStore.permission} options={HEALTH_ACCESS} />
      {useValue(healthStore.permission) === 'undetermined' && (
        <Select
          label="Health’s prompt gets"
          live={healthStore.answer}
          options={HEALTH_ACCESS.slice(1)}
        />
      )}
    </>
  );
}

function AppleHealth() {
  const { services, whileAway } = useSimulator();
  const health = services.healthStore;
  const loaded = useValue(health.histories).reduce((sum, { days }) => sum + days, 0);
  const written = useValue(health.written);
  const latest = written.at(-1);
  return (
    <>
      <Readout label="From other apps">{counted(2 + loaded, 'workout')}</Readout>
      <Buttons>
        <Button
          label="Load a year"
          icon="calendar"
          disabled={loaded > 0}
          onPress={() => whileAway(health.loadYear)}
        />
        <Button
          label="Load ten years"
          icon="calendar"
          disabled={loaded >= TEN_YEARS}
          onPress={() => whileAway(() => health.loadDays(TEN_YEARS))}
        />
      </Buttons>
      {!['granted', 'read-only'].includes(useValue(health.permission)) && (
        <Note>The app sees these once it may read Health: connect it in the app’s Settings.</Note>
      )}
      <Readout label="Saved by this app">{counted(written.length, 'workout')}</Readout>
      {latest && (
        <Note>
          The latest has {formatDistance(latest.distanceM, 'km')}, {counted(latest.steps, 'step')}{' '}
          and {latest.route ? 'its route' : 'no route'}.
        </Note>
      )}
      <Toggle label="Heart rate on every walk" live={health.wearsWatch} />
      <Toggle label="Writes stop halfway" live={health.failsHalfway} />
    </>
  );
}

function Weather() {
  return (
    <Select
      label="Weather"
      live={useSimulator().services.weatherProvider.condition}
      options={SKIES}
    />
  );
}

function Mail() {
  const { mailer, clipboard } = useSimulator().services;
  const copied = useValue(clipboard.contents);
  return (
    <>
      <Toggle label="A mail app is set up" live={mailer.hasMailApp} />
      <Note>{copied ? `On the clipboard: ${copied}` : 'The clipboard is empty.'}</Note>
    </>
  );
}

function allowMotionAndHealth({ standIns }: Phone) {
  standIns.pedometer.permission.set('granted');
  standIns.healthStore.permission.set('granted');
  return standIns.healthStore;
}

const scenarios: Scenario[] = [
  {
    id: 'health-import',
    check: 1,
    title: 'History import',
    next: 'Health holds two walks, and its prompt will grant reading only. Go through the welcome screens and tap Allow Health. Both walks are cleared on the Map and listed under Walks.',
    freshInstall: true,
    before: ({ standIns }) => standIns.healthStore.answer.set('read-only'),
  },
  {
    id: 'delayed-weather',
    check: 8,
    title: 'Delayed weather',
    next: 'The phone is in airplane mode. Press Walk 500 m on the Walker tab, then tap Finish: the summary says “Waiting for connection”. Turn Airplane mode off on the Phone tab, and the weather appears.',
    before(phone) {
      allowMotionAndHealth(phone).wearsWatch.set(true);
      phone.online.set(false);
    },
  },
  {
    id: 'support',
    check: 12,
    title: 'Support ID',
    next: 'In Settings, tap Contact support. The draft lands in the Outbox, with the support ID in its body.',
  },
  {
    id: 'health-connected',
    title: 'Health, steps and heart rate',
    next: 'Take a walk. Its steps count up on the Map and on Today, the summary has heart-rate zones, and the Apple Health card on the Services tab shows the saved workout.',
    before: (phone) => allowMotionAndHealth(phone).wearsWatch.set(true),
  },
  {
    id: 'health-year',
    title: 'A year of walks in Health',
    next: 'Watch the fog lift as they import. One was a year ago today, and a tenth were abroad.',
    before: (phone) => allowMotionAndHealth(phone).loadYear(),
  },
  {
    id: 'health-ten-years',
    title: 'Ten years of walks in Health',
    next: 'Use the app while 3,650 walks import. Cancel and resume it, or kill and relaunch: it goes on where it stopped.',
    before: (phone) => allowMotionAndHealth(phone).loadDays(TEN_YEARS),
  },
];

export const healthSubject: Subject = {
  sections: [
    { tab: 'Services', title: 'Apple Health', Controls: AppleHealth },
    { tab: 'Services', title: 'Weather service', Controls: Weather },
    { tab: 'Outbox', title: 'Mail and clipboard', Controls: Mail },
  ],
  Permissions,
  scenarios,
  connect({ services: { healthStore, pedometer }, foreground }) {
    pedometer.footsteps.addPastWeek();
    healthStore.footsteps.addPastWeek();
    healthStore.locked.set(false);
    foreground.subscribe((unlocked) => healthStore.locked.set(!unlocked));
  },
};
