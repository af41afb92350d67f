import { enterScenario } from '../simulator/phone';
import type { Scenario } from '../simulator/subject';
import { Icon, Note } from './controls';

export function ScenarioList({ scenarios }: { scenarios: Scenario[] }) {
  return (
    <>
      <Note>Each erases what the simulator holds, sets the scene and says what to do next.</Note>
      {scenarios.map(({ id, check, title }) => (
        <button key={id} className="scenario" onClick={() => enterScenario(id)}>
          <span>{check ?? <Icon name="flag" />}</span> {title}
        </button>
      ))}
    </>
  );
}
