import { useState } from 'react';
import { Screen } from '../../../design/Screen';
import { Empty } from '../../../design/States';
import { useFeatures, useLive } from '../../../useFeatures';
import { LocationBanner } from '../../map/ui/LocationBanner';
import { ProGate } from '../../pro/ui/ProGate';
import { SpotEditor } from './SpotEditor';

export function NewSpotScreen() {
  const { spots, whereabouts, recorder } = useFeatures();
  const position = useLive(whereabouts.position);
  // The spot stays where, and on the walk during which, the button was pressed.
  const [begunOn] = useState(() => recorder.active.get()?.id);
  const [here, setHere] = useState(position);
  if (!here && position) setHere(position);

  if (here) {
    const initial = { title: '', note: '', photoUri: null, lat: here.lat, lon: here.lon, begunOn };
    return (
      <SpotEditor
        spotId={null}
        initial={initial}
        save={(draft) => spots.pin(draft, draft.begunOn ?? null)}
      />
    );
  }
  return (
    <ProGate feature="spots">
      <Screen title="New spot">
        <LocationBanner />
        <Empty
          icon="locate"
          title="Where are you?"
          message="A spot is pinned where you stand, once the app knows your position."
        />
      </Screen>
    </ProGate>
  );
}
