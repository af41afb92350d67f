import type { Transaction } from './database';

export type Hook<Event> = (tx: Transaction, event: Event) => Promise<void>;

/** Lets other features write their own rows in a store's transaction, one after another. */
export function createHooks<Event = void>() {
  const hooks: Hook<Event>[] = [];
  return {
    add: (hook: Hook<Event>) => void hooks.push(hook),
    async run(tx: Transaction, event: Event) {
      for (const hook of hooks) await hook(tx, event);
    },
  };
}
