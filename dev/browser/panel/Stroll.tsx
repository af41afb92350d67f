import { formatDistance } from '../../../src/text/format';
import { takeStroll } from '../simulator/outings';
import { useSimulator, useValue } from '../simulator/simulator';
import { Button, Icon, Problem, useTask } from './controls';

/** The panel's main button, which gives way to the walker's progress while they move. */
export function Stroll({ onStart }: { onStart: () => void }) {
  const simulator = useSimulator();
  const { walker, features } = simulator;
  const journey = useValue(walker.journey);
  const { units } = useValue(features.settings);
  const underWay = useValue(features.recorder.active) !== null;
  const { problem, run } = useTask();

  if (journey)
    return (
      <div className="hero">
        <Icon name="walker" size={28} />
        <span>
          <strong>{journey.totalM > 0 ? 'On the way' : 'Standing still'}</strong>
          {journey.totalM > 0 &&
            `${formatDistance(journey.doneM, units)} of ${formatDistance(journey.totalM, units)}`}
        </span>
        <Button label="Stop" onPress={walker.stop} />
      </div>
    );

  function start() {
    onStart();
    void run(() => takeStroll(simulator));
  }
  return (
    <>
      <button className="hero" onClick={start}>
        <Icon name="walker" size={28} />
        <span>
          <strong>Take a stroll</strong>{' '}
          {underWay
            ? 'Or click the map, or tap Finish in the app.'
            : '2 km round the old town. Watch the fog clear.'}
        </span>
      </button>
      <Problem>{problem}</Problem>
    </>
  );
}
