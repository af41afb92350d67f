import { browserBundledData } from '../bundledData';
import { ScenarioList } from '../panel/ScenarioList';
import type { Phone } from '../simulator/phone';
import type { PanelSection, Subject } from '../simulator/subject';
import { deviceSubject } from './device';
import { filesServices, filesSubject } from './files';
import { healthSubject } from './health';
import { mediaServices, mediaSubject } from './media';
import { outboxServices, outboxSubject } from './outbox';
import { proSubject } from './pro';
import { streetsServices, streetsSubject } from './streets';
import { syncServices, syncSubject } from './sync';
import { walkingSubject } from './walking';
import { wristSubject } from './wrist';

export type BrowserServices = ReturnType<typeof browserServices>;

/** The shared stand-ins, then whatever a browser adds or does its own way. */
export function browserServices(phone: Phone) {
  return {
    ...phone.storage,
    ...phone.standIns,
    ...outboxServices(phone),
    ...mediaServices(phone),
    bundledData: browserBundledData,
    ...filesServices(phone),
    ...syncServices(phone),
    ...streetsServices(phone),
  };
}

export const subjects: Subject[] = [
  walkingSubject,
  deviceSubject,
  proSubject,
  healthSubject,
  mediaSubject,
  wristSubject,
  syncSubject,
  filesSubject,
  streetsSubject,
  outboxSubject,
];

export const scenarios = subjects.flatMap((subject) => subject.scenarios ?? []);

const checks = scenarios.filter(({ check }) => check).sort((a, b) => a.check! - b.check!);
const others = scenarios.filter(({ check }) => !check);

export const sections: PanelSection[] = [
  {
    tab: 'Phone',
    title: 'Permissions',
    Controls: () => subjects.map(({ Permissions }, i) => Permissions && <Permissions key={i} />),
  },
  ...subjects.flatMap((subject) => subject.sections ?? []),
  {
    tab: 'Checks',
    title: 'Acceptance checks',
    Controls: () => <ScenarioList scenarios={checks} />,
  },
  {
    tab: 'Checks',
    title: 'More starting states',
    Controls: () => <ScenarioList scenarios={others} />,
  },
];
