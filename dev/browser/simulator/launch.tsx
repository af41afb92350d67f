import { createRoot } from 'react-dom/client';
import { start } from '../../../src/start';
import { paintPage } from '../frame/paintPage';
import { SafeArea } from '../frame/SafeArea';
import { SystemLayer } from '../frame/SystemLayer';
import { BrowserMap } from '../map/BrowserMap';
import { Panel } from '../panel/Panel';
import { hintedScenario } from '../panel/panelState';
import { browserServices, scenarios, sections, subjects } from '../subjects/subjects';
import { createPhone } from './phone';
import { SimulatorContext, type Simulator } from './simulator';
import { wipeStorage } from './storage';

/** Takes the request out of the address, so that a reload doesn't erase everything again. */
function takeScenario() {
  const address = new URL(location.href);
  const id = address.searchParams.get('scenario');
  if (id === null) return null;
  address.searchParams.delete('scenario');
  history.replaceState(null, '', address);
  const scenario = scenarios.find((candidate) => candidate.id === id);
  if (!scenario) throw new Error(`There is no starting state called “${id}”. Reload to go on.`);
  return scenario;
}

export async function launch() {
  const scenario = takeScenario();
  const settled = scenario && !scenario.freshInstall;
  if (scenario) {
    await wipeStorage();
    hintedScenario.set(scenario.id);
  }

  paintPage();
  const phone = createPhone();
  if (settled) phone.standIns.location.permission.set('granted');
  if (settled && scenario.check) phone.standIns.pedometer.permission.set('granted');
  await scenario?.before?.(phone);

  const services = browserServices(phone);
  performance.mark('app started');
  const features = start(services, {
    MapView: BrowserMap,
    Frame: ({ children }) => (
      <SimulatorContext value={simulator}>
        <SafeArea>{children}</SafeArea>
      </SimulatorContext>
    ),
  });
  const simulator: Simulator = { ...phone, services, features };
  if (settled) features.settings.update({ onboarded: true });
  for (const subject of subjects) subject.connect?.(simulator);

  createRoot(document.getElementById('panel')!).render(
    <SimulatorContext value={simulator}>
      <SystemLayer />
      <Panel />
    </SimulatorContext>,
  );
  await scenario?.after?.(simulator);
  // For the browser's console and for Playwright.
  Object.assign(window, { simulator: { ...simulator, sections } });
}
