import { Fragment } from 'react';
import type { Services } from '../services/services';
import type { Views } from '../services/views';
import { cloudServices } from './cloud/cloudServices';
import { healthServices } from './health/healthServices';
import { inboxServices } from './inbox/inboxServices';
import { NativeMap } from './map/NativeMap';
import { mediaServices } from './media/mediaServices';
import { placeServices } from './places/placeServices';
import { recordingServices } from './recording/recordingServices';
import { supportServices } from './support/supportServices';
import { systemServices } from './system/systemServices';
import { tileServices } from './tiles/tileServices';
import { wristServices } from './wrist/wristServices';

/** Each group imports its native libraries and hands them to its adapters. */
export function deviceServices(): Services {
  return {
    ...systemServices(),
    ...recordingServices(),
    ...placeServices(),
    ...healthServices(),
    ...mediaServices(),
    ...wristServices(),
    ...inboxServices(),
    ...cloudServices(),
    ...tileServices(),
    ...supportServices(),
  };
}

export const deviceViews: Views = { MapView: NativeMap, Frame: Fragment };
