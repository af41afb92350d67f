import { useSyncExternalStore } from 'react';
import { createLive } from '../../../src/live/live';
import { counted } from '../../../src/text/format';
import { strollPath } from '../../stand-ins/town/demoTown';
import { browserMedia } from '../media/browserMedia';
import {
  Button,
  Buttons,
  Choice,
  FileButton,
  Note,
  PERMISSION_OPTIONS,
  PermissionSelect,
  Readout,
  Toggle,
} from '../panel/controls';
import { addPastWalk } from '../simulator/outings';
import type { Phone } from '../simulator/phone';
import { useSimulator, type Simulator } from '../simulator/simulator';
import type { Subject } from '../simulator/subject';

const ownMetadata = createLive(false);

export const mediaServices = (phone: Phone) => browserMedia(phone.standIns);

/** They have no position, so the app places each by its time. */
async function addPhotosToWalks({ features, services }: Simulator) {
  const taken = (await features.walks.list()).flatMap(({ startedAt, endedAt }) =>
    [0, 1, 2].map((third) => ({
      takenAt: Math.round(startedAt + ((third + Math.random()) / 3) * (endedAt - startedAt)),
      position: null,
    })),
  );
  services.photoLibrary.add(taken);
}

function PhotoControls() {
  const simulator = useSimulator();
  const { camera, photoLibrary } = simulator.services;
  const count = useSyncExternalStore(photoLibrary.watch, () => photoLibrary.list().length);

  async function addFiles(files: File[]) {
    const problems: string[] = [];
    for (const file of files)
      await photoLibrary
        .addFile(file, { ownMetadata: ownMetadata.get() })
        .catch((error: Error) => problems.push(error.message));
    if (problems.length > 0) throw new Error(problems.join(' '));
  }

  return (
    <>
      <Choice
        label="Camera gives"
        live={camera.outcome}
        options={[
          ['photo', 'Photo'],
          ['video', 'Clip'],
          ['cancel', 'Nothing'],
        ]}
      />
      <Readout label="In the library">{counted(count, 'item')}</Readout>
      <Buttons>
        <Button icon="camera" label="Photo from another app" onPress={() => photoLibrary.add()} />
        <Button
          label="Photo with no position"
          onPress={() => photoLibrary.add([{ position: null }])}
        />
        <Button
          label="Screenshot"
          onPress={() => photoLibrary.add([{ position: null, ofScreen: true }])}
        />
        <Button
          label="Three photos for each past walk"
          onPress={() => addPhotosToWalks(simulator)}
        />
        <Button
          danger
          label="Delete the last one added"
          disabled={count === 0}
          onPress={() => photoLibrary.remove(photoLibrary.list().at(-1)!.ref)}
        />
        <FileButton
          multiple
          icon="photo"
          label="Add your own files"
          accept="image/*,video/*,.heic,.heif"
          onFiles={addFiles}
        />
      </Buttons>
      <Toggle label="Files keep their own time and place" live={ownMetadata} />
      <Note>Everything else counts as taken here and now, so add it during a walk.</Note>
    </>
  );
}

function Permissions() {
  const { permission } = useSimulator().services.photoLibrary;
  return (
    <PermissionSelect
      label="Photos"
      live={permission}
      options={[...PERMISSION_OPTIONS, ['limited', 'Limited']]}
    />
  );
}

export const mediaSubject: Subject = {
  sections: [{ tab: 'Services', title: 'Photo library', Controls: PhotoControls }],
  Permissions,
  scenarios: [
    {
      id: 'media',
      check: 10,
      title: 'Media on the map',
      next: 'Yesterday’s walk took a geotagged photo, and its pin is on the Map. Open the walk under Walks, tap the share button, then Share walk. The Outbox then holds the route image and the photo.',
      before: ({ standIns }) => standIns.photoLibrary.permission.set('granted'),
      async after(simulator) {
        const walk = await addPastWalk(simulator, strollPath(), { title: 'Round the old town' });
        const { lines } = await simulator.features.walks.track(walk.id);
        const { t, lat, lon } = lines[0]![30]!;
        simulator.services.photoLibrary.add([{ takenAt: t, position: { lat, lon } }]);
      },
    },
  ],
};
