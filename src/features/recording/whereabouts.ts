import type { Fix } from '../../geo/route';
import type { Background } from '../../live/background';
import { createLive, type Live } from '../../live/live';
import type { Unsubscribe } from '../../live/signal';
import type { LocationAccess, LocationSource } from '../../services/location';
import type { Lifecycle, System } from '../../services/system';

/** Where the walker is while the app is on screen, with or without a walk. */
export interface Whereabouts {
  /** Null until the system has answered. Read again on each return to the foreground. */
  access: Live<LocationAccess | null>;
  position: Live<Fix | null>;
  /** Shows the system's prompt, or opens its settings where no prompt can be shown any more. */
  requestAccess(): Promise<void>;
}

interface Deps {
  location: LocationSource;
  lifecycle: Lifecycle;
  system: System;
  background: Background;
}

export function createWhereabouts({ location, lifecycle, system, background }: Deps): Whereabouts {
  const access = createLive<LocationAccess | null>(null);
  const position = createLive<Fix | null>(null);
  let stopWatching: Unsubscribe | undefined;

  function follow(answer: LocationAccess | null) {
    access.set(answer);
    const allowed = answer === 'granted' || answer === 'approximate';
    stopWatching?.();
    stopWatching = allowed && lifecycle.foreground.get() ? location.watch(position.set) : undefined;
    if (!allowed) position.set(null);
  }

  const refresh = () => background.run(async () => follow(await location.access()));
  lifecycle.foreground.subscribe(refresh);
  refresh();

  return {
    access,
    position,
    async requestAccess() {
      const before = await location.access();
      if (before === 'undetermined') return follow(await location.requestAccess());
      follow(before);
      if (before !== 'granted') await system.openSettings();
    },
  };
}
