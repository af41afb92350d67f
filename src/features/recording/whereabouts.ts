import type { Fix } from '../../geo/route';
import type { Live } from '../../live/live';
import type { LocationAccess } from '../../services/location';

/** Where the walker is while the app is on screen, with or without a walk. */
export interface Whereabouts {
  /** Null until the system has answered. Read again on each return to the foreground. */
  access: Live<LocationAccess | null>;
  position: Live<Fix | null>;
  /** Shows the system's prompt, or opens its settings where no prompt can be shown any more. */
  requestAccess(): Promise<void>;
}

export function createWhereabouts(_deps: object) {
  return {} as Whereabouts;
}
