import type { IconName } from '../../../src/design/iconPaths';
import { formatDate } from '../../../src/text/format';
import { useSimulator, useValue, useWallClock } from '../simulator/simulator';
import type { TabName } from '../simulator/subject';
import { scenarios, sections } from '../subjects/subjects';
import { Close, Icon } from './controls';
import { drawer, hintedScenario, openTab } from './panelState';
import { Stroll } from './Stroll';

const TABS: [TabName, IconName][] = [
  ['Walker', 'walker'],
  ['Phone', 'settings'],
  ['Services', 'cloud'],
  ['Wrist', 'watch'],
  ['Outbox', 'share'],
  ['Checks', 'check'],
];

function SimulatedTime() {
  const { t, date, time } = useWallClock();
  return (
    <time dateTime={new Date(t).toISOString()} title="Simulated date and time">
      {formatDate(date, 'weekday')}, {formatDate(date, 'medium')} · {time}
    </time>
  );
}

function Hint() {
  const id = useValue(hintedScenario);
  const scenario = scenarios.find((candidate) => candidate.id === id);
  if (!scenario) return null;
  return (
    <div className="hint" role="note" aria-label="What to do next">
      <p>
        <strong>
          {scenario.check && `Check ${scenario.check}: `}
          {scenario.title}
        </strong>
        {scenario.next}
      </p>
      <Close label="Hide this hint" onPress={() => hintedScenario.set('')} />
    </div>
  );
}

function Tabs() {
  const tab = useValue(openTab);
  const sent = useValue(useSimulator().services.outbox.items).length;
  return (
    <div className="tabs" role="tablist">
      {TABS.map(([name, icon]) => (
        <button
          key={name}
          role="tab"
          aria-selected={name === tab}
          onClick={() => openTab.set(name)}
        >
          <Icon name={icon} size={20} />
          {name}
          {name === 'Outbox' && sent > 0 && <span className="count">{sent}</span>}
        </button>
      ))}
    </div>
  );
}

export function Panel() {
  const tab = useValue(openTab);
  const close = () => drawer.set('closed');
  return (
    <aside aria-label="Simulator">
      <button className="drawer-only drawer-handle" onClick={() => drawer.set('open')}>
        Simulator
      </button>
      <div className={`panel ${useValue(drawer)}`}>
        <div className="panel-head">
          <div className="panel-title">
            <h2>Simulator</h2>
            <SimulatedTime />
            <span className="drawer-only">
              <Close label="Back to the app" onPress={close} />
            </span>
          </div>
          <Stroll onStart={close} />
          <Hint />
          <Tabs />
        </div>
        <div key={tab} className="panel-body" role="tabpanel" aria-label={tab} tabIndex={0}>
          {sections
            .filter((section) => section.tab === tab)
            .map(({ title, Controls }) => (
              <section key={title} className="section" aria-label={title}>
                <h3>{title}</h3>
                <div>
                  <Controls />
                </div>
              </section>
            ))}
        </div>
      </div>
    </aside>
  );
}
