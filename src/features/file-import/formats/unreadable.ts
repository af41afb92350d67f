/** The file is at fault, not the app. The message tells the user why, in whole sentences. */
export class Unreadable extends Error {}

export const truncated = () =>
  new Unreadable('The file is truncated: it stops partway. Export or download it again.');

export const damaged = (detail: string) => new Unreadable(`The file is damaged: ${detail}.`);
