import type { ExpoConfig } from 'expo/config';

/** The reasons that iOS shows in its permission prompts. */
export const usage = {
  location: 'Your position draws your route and clears the fog as you walk.',
  locationAlways:
    'Lets a walk go on if iOS closes the app in your pocket. Between walks, nothing is recorded.',
  motion: 'Counts your steps today and on each walk.',
  healthRead:
    'Your past walks and hikes clear the fog where you have been. Steps and heart rate appear with each walk.',
  healthWrite: 'Saves each walk to Health with its route.',
  photos: 'Shows the photos and videos from a walk on the map, where you took them.',
  savePhotos: 'Saves what you capture on a walk to your library.',
  camera: 'Takes photos and videos on a walk, and pictures of your spots.',
  microphone: 'Records the sound of videos that you take on a walk.',
};

const accessed = (category: string, ...reasons: string[]) => ({
  NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
  NSPrivacyAccessedAPITypeReasons: reasons,
});

/** The codes are Apple's, for APIs that need a stated reason. Libraries add their own. */
export const privacyManifests: NonNullable<ExpoConfig['ios']>['privacyManifests'] = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: [],
  NSPrivacyAccessedAPITypes: [
    // The app's own settings, and the Live Activity's layout in the app group.
    accessed('UserDefaults', 'CA92.1', '1C8F.1'),
    // SQLite and MMKV look at their own files, and import at those that the user picks.
    accessed('FileTimestamp', 'C617.1', '3B52.1'),
    // Timing between events inside the app.
    accessed('SystemBootTime', '35F9.1'),
    // Whether there is room to write.
    accessed('DiskSpace', 'E174.1'),
  ],
};
