import { gzipSync, strToU8 } from 'fflate';
import { cellX, cellY } from '../../../src/geo/cell';
import { uncover } from '../../../src/geo/uncover';
import { fileOf, type FileSource } from '../../../src/services/files';
import { DAY_MS } from '../../../src/time/localDate';
import { fitBytes, fogOfWorldTiles, gpxText, tcxText, zipBytes } from '../../stand-ins/sampleFiles';
import { nearbyPaths, strollPath } from '../../stand-ins/town/demoTown';
import type { Path } from '../../stand-ins/town/paths';
import { fixesAlong } from '../../stand-ins/town/streetWalks';
import { Button, Buttons, FileButton, Note } from '../panel/controls';
import { useSimulator } from '../simulator/simulator';
import { sourceOf } from '../simulator/files';
import { addPastWalk } from '../simulator/outings';
import type { Phone } from '../simulator/phone';
import type { Subject } from '../simulator/subject';

const sourcesOf = (files: Iterable<File>) => [...files].map((file) => sourceOf(file, file.name));

function stravaExport(now: number): FileSource {
  const [park, ramparts] = nearbyPaths();
  const along = (path: Path, daysAgo: number, speedMps?: number) => ({
    segments: [fixesAlong(path, { startedAt: Math.round(now - daysAgo * DAY_MS), speedMps })],
    bpm: 98,
  });
  const stroll = gpxText(along(strollPath(), 3));
  return fileOf(
    'strava-export.zip',
    zipBytes({
      'activities.csv': `Activity ID,Activity Date,Activity Name,Activity Type,Filename
1,,Four gates before breakfast,Walk,activities/1.gpx
2,,To the lake and back,Hike,activities/2.fit.gz
3,,Ramparts at a trot,Run,activities/3.tcx.gz
4,,Commute,Ride,activities/4.gpx
5,,Flat battery,Walk,activities/5.gpx`,
      'activities/1.gpx': stroll,
      'activities/2.fit.gz': gzipSync(fitBytes(along(park, 12))),
      'activities/3.tcx.gz': gzipSync(strToU8(tcxText(along(ramparts, 20, 3)))),
      'activities/4.gpx': gpxText(along(park, 21, 6)),
      'activities/5.gpx': stroll.slice(0, 5000),
    }),
  );
}

function fogOfWorldSnapshot(): FileSource {
  const pixels: [number, number][] = [];
  for (const [cell, mask] of uncover(nearbyPaths()))
    mask.forEach((word, row) => {
      for (let bit = 0; bit < 32; bit++)
        if ((word >>> bit) & 1) pixels.push([cellX(cell) * 32 + bit, cellY(cell) * 32 + row]);
    });
  return fileOf('Snapshot.fwss', zipBytes(fogOfWorldTiles(pixels)));
}

function chooseInBrowser({ multiple }: { multiple: boolean }) {
  return new Promise<FileSource[]>((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', multiple });
    input.onchange = input.oncancel = () => resolve(sourcesOf(input.files ?? []));
    input.click();
  });
}

export function filesServices({ standIns }: Phone) {
  return { fileInbox: { ...standIns.fileInbox, pick: chooseInBrowser } };
}

function FileControls() {
  const { services, clock } = useSimulator();
  const open = services.fileInbox.opened.emit;
  return (
    <>
      <Buttons>
        <FileButton
          label="Open with the app"
          multiple
          onFiles={(files) => open(sourcesOf(files))}
        />
        <Button
          label="A Strava export"
          icon="archive"
          onPress={() => open([stravaExport(clock.now())])}
        />
        <Button
          label="A Fog of World snapshot"
          icon="layers"
          onPress={() => open([fogOfWorldSnapshot()])}
        />
      </Buttons>
      <Note>You can also drop files anywhere on this page.</Note>
    </>
  );
}

export const filesSubject: Subject = {
  sections: [{ tab: 'Services', title: 'Files', Controls: FileControls }],
  scenarios: [
    {
      id: 'import',
      title: 'A Strava export, just opened',
      next: 'The preview has two walks ticked, a run unticked and two files skipped. Import, then try Undo.',
      after: ({ services, clock }) => services.fileInbox.opened.emit([stravaExport(clock.now())]),
    },
    {
      id: 'mend',
      title: 'A walk to trim or export',
      next: 'Open the walk under Walks, and choose Trim or cut, or Export as GPX.',
      after: (simulator) => addPastWalk(simulator, strollPath(), { title: 'Round the old town' }),
    },
  ],
  connect({ services: { fileInbox } }) {
    addEventListener('dragover', (event) => event.preventDefault());
    addEventListener('drop', (event) => {
      const files = sourcesOf(event.dataTransfer?.files ?? []);
      if (files.length === 0) return;
      event.preventDefault();
      fileInbox.opened.emit(files);
    });
  },
};
