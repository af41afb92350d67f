import { createQueryClient } from './createQueryClient';
import { openDatabase } from './db/database';
import { createLedger } from './db/ledger';
import { migrations } from './db/migrations';
import { createAreas } from './features/areas/areas';
import { createBackup } from './features/backup/backup';
import { createBadges } from './features/badges/badges';
import { createDiscoveries } from './features/discoveries/discoveries';
import { createFileExport } from './features/file-export/fileExport';
import { createFileImport } from './features/file-import/fileImport';
import { createExplored } from './features/fog/explored';
import { createFog } from './features/fog/fog';
import { createHealth } from './features/health/health';
import { createHeartRate } from './features/heart-rate/heartRate';
import { connectLiveCard } from './features/live-card/liveCard';
import { createMedia } from './features/media/media';
import { createOnboarding } from './features/onboarding/onboarding';
import { createPro } from './features/pro/pro';
import { createRecaps } from './features/recaps/recaps';
import { connectFinishReminder } from './features/recording/finishReminder';
import { createRecorder } from './features/recording/recorder';
import { createWhereabouts } from './features/recording/whereabouts';
import { createEraser } from './features/settings/eraser';
import { createSettings } from './features/settings/settings';
import { createSharing } from './features/sharing/sharing';
import { createSpots } from './features/spots/spots';
import { createSteps } from './features/steps/steps';
import { createStreets } from './features/streets/streets';
import { createSupport } from './features/support/support';
import { createSync } from './features/sync/sync';
import { createTowns } from './features/towns/towns';
import { createWalkStore } from './features/walks/walkStore';
import { createWatch } from './features/watch/watch';
import { createWeather } from './features/weather/weather';
import { createBackground } from './live/background';
import { createSignal } from './live/signal';
import type { Services } from './services/services';

export type Features = ReturnType<typeof createFeatures>;

/** All wiring. Each feature's parameter type names the parts that it uses. */
export function createFeatures(services: Services) {
  const db = openDatabase(services.databaseFile, migrations);
  const changes = createSignal<string>();
  const ledger = createLedger(services.clock);
  const background = createBackground();
  const eraser = createEraser({ ...services, db, changes, background });
  const queryClient = createQueryClient({ ...services, changes });
  const settings = createSettings({ ...services, db, ledger, eraser });
  const base = { ...services, db, changes, ledger, background, eraser, queryClient, settings };

  const towns = createTowns(base);
  const fog = createFog({ ...base, towns });
  const explored = createExplored({ ...base, towns });
  const walks = createWalkStore({ ...base, towns, fog });
  const recorder = createRecorder({ ...base, fog, walks });
  const whereabouts = createWhereabouts(base);
  const spine = { ...base, towns, fog, explored, walks, recorder, whereabouts };
  connectFinishReminder(spine);

  const measured = {
    ...spine,
    heartRate: createHeartRate(spine),
    steps: createSteps(spine),
    weather: createWeather(spine),
    media: createMedia(spine),
    areas: createAreas(spine),
    pro: createPro(spine),
  };

  const free = {
    ...measured,
    health: createHealth(measured),
    watch: createWatch(measured),
    sharing: createSharing(measured),
    streets: createStreets(measured),
    fileImport: createFileImport(measured),
    fileExport: createFileExport(measured),
    support: createSupport(measured),
  };
  connectLiveCard(free);

  return {
    ...free,
    onboarding: createOnboarding(free),
    discoveries: createDiscoveries(free),
    badges: createBadges(free),
    spots: createSpots(free),
    recaps: createRecaps(free),
    // Last, so that every kind of record is registered by now.
    sync: createSync(spine),
    backup: createBackup(spine),
  };
}
