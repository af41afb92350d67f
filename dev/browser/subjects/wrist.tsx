import { strollPath } from '../../stand-ins/town/demoTown';
import { Button, Buttons, inverted, Note, Toggle } from '../panel/controls';
import { useSimulator, useValue } from '../simulator/simulator';
import type { Subject } from '../simulator/subject';
import { LockScreenCard } from '../wrist/LockScreenCard';
import { WatchFace } from '../wrist/WatchFace';

function Watch() {
  const { services, walker } = useSimulator();
  const { worn, inRange } = services.watchLink;

  // Unlike the panel's stroll, this presses nothing on the phone.
  function stroll() {
    const path = strollPath();
    return walker.follow([...walker.wayTo(path[0]!), ...path]);
  }
  return (
    <>
      <WatchFace />
      <Toggle label="Wearing the watch" live={worn} />
      <Toggle label="Phone out of range" live={inverted(inRange)} />
      <Buttons>
        <Button label="Go round the old town" icon="walker" onPress={stroll} />
      </Buttons>
      <Note>Out of range, the watch keeps the walk and hands it over later.</Note>
    </>
  );
}

function LiveCard() {
  const { enabled, shown } = useSimulator().services.liveActivity;
  return (
    <>
      {useValue(shown) ? (
        <LockScreenCard />
      ) : (
        <Note>The card appears during a walk, once the app has been on screen.</Note>
      )}
      <Toggle label="Allow Live Activities" live={enabled} />
    </>
  );
}

export const wristSubject: Subject = {
  sections: [
    { tab: 'Wrist', title: 'Watch', Controls: Watch },
    { tab: 'Wrist', title: 'Lock screen', Controls: LiveCard },
  ],
  LockScreen: LockScreenCard,
  scenarios: [
    {
      id: 'watch',
      title: 'Wearing a watch',
      next: 'In the Wrist tab, tap Start walk on the watch, go round the old town, then tap End.',
      after({ services, features }) {
        services.watchLink.worn.set(true);
        return features.steps.requestAccess();
      },
    },
  ],
};
