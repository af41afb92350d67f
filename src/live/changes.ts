import type { Emitter } from './signal';

/**
 * A store emits its topic, such as 'walks', once it has saved. Screens that read the topic with
 * `useStored` then load again.
 */
export type Changes = Emitter<string>;

export const EVERY_TOPIC = '*';
