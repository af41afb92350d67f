/** The file is at fault, not the app. The message tells the user why, in whole sentences. */
export class Unreadable extends Error {}

export const truncated = () =>
  new Unreadable('The file is truncated: it stops partway. Export or download it again.');

export const damaged = (detail: string) => new Unreadable(`The file is damaged: ${detail}.`);

/** Names the encoding that the file's first bytes announce. */
export function notUtf8(start: Uint8Array) {
  const head = String.fromCharCode(...start.subarray(0, 200));
  const encoding = head.slice(0, 4).includes('\0')
    ? 'UTF-16'
    : /encoding=["'](?!utf-?8)([\w-]+)/i.exec(head)?.[1];
  return new Unreadable(
    `The file’s text is ${encoding ? `encoded as ${encoding}` : 'not valid UTF-8'}. Save it as UTF-8 and try again.`,
  );
}
