import type { WatchDelivery, WatchLink } from '../../services/watchLink';

const BATCH = 200;

/** modules/watch-link */
export interface WatchLinkModule {
  addListener(event: 'onWatchChange', listener: () => void): { remove(): void };
  isInstalled(): boolean;
  unread(limit: number): Promise<WatchDelivery[]>;
  acknowledge(ids: string[]): Promise<void>;
  publish(json: string): Promise<void>;
  openWatchApp(): Promise<void>;
}

export function watchLink(native: WatchLinkModule): WatchLink {
  return {
    changed: {
      subscribe(listener) {
        const subscription = native.addListener('onWatchChange', listener);
        return () => subscription.remove();
      },
    },
    isInstalled: () => native.isInstalled(),
    unread: () => native.unread(BATCH),
    acknowledge: (ids) => native.acknowledge(ids),
    publish: (json) => native.publish(json),
    openWatchApp: () => native.openWatchApp(),
  };
}
