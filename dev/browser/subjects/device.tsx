import { DAY_MS, HOUR_MS } from '../../../src/time/localDate';
import { MODELS, type ModelName } from '../frame/models';
import { Button, Buttons, Choice, inverted, Note, Select, Toggle } from '../panel/controls';
import { enterScenario, relaunch } from '../simulator/phone';
import { useSimulator } from '../simulator/simulator';
import type { Subject } from '../simulator/subject';

const WIDTHS = Object.entries(MODELS).map(
  ([name, { width }]) => [name as ModelName, `${width}`] as const,
);
const LEAPS = {
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
  '+1 week': 7 * DAY_MS,
  '+1 year': 365 * DAY_MS,
};
const ZONES = [
  'America/Los_Angeles',
  'America/New_York',
  'UTC',
  'Europe/Berlin',
  'Asia/Kolkata',
  'Asia/Tokyo',
  'Pacific/Auckland',
];

function Device() {
  const { online, foreground, model } = useSimulator();
  return (
    <>
      <Toggle label="Airplane mode" live={inverted(online)} />
      <Toggle label="Locked, in a pocket" live={inverted(foreground)} />
      <Choice label="Screen width" live={model} options={WIDTHS} />
      <Buttons>
        <Button label="Kill and relaunch" icon="refresh" onPress={relaunch} />
        <Button
          label="Reset"
          icon="trash"
          danger
          onPress={() =>
            confirm('Erase everything that the simulator holds?') && enterScenario('fresh')
          }
        />
      </Buttons>
    </>
  );
}

function DateAndTime() {
  const { clock, whileAway } = useSimulator();
  const zones = [...new Set([...ZONES, clock.timeZone()])];
  return (
    <>
      <Buttons>
        {Object.entries(LEAPS).map(([label, ms]) => (
          <Button key={label} label={label} onPress={() => whileAway(() => clock.advance(ms))} />
        ))}
      </Buttons>
      <Select
        label="Time zone"
        live={{ ...clock.zone, set: (zone: string) => whileAway(() => clock.zone.set(zone)) }}
        options={zones.map((zone) => [zone, zone.replaceAll('_', ' ')])}
      />
      <Note>The clock only goes forward. Reset brings it back to today.</Note>
    </>
  );
}

export const deviceSubject: Subject = {
  sections: [
    { tab: 'Phone', title: 'Device', Controls: Device },
    { tab: 'Phone', title: 'Date and time', Controls: DateAndTime },
  ],
  scenarios: [
    {
      id: 'fresh',
      title: 'A fresh install',
      next: 'Go through the welcome screens, or skip them all with the stroll.',
      freshInstall: true,
    },
    {
      id: 'empty',
      title: 'Set up, with no walks yet',
      next: 'Tap Start walk, then click the map wherever the walker should go.',
    },
  ],
};
