import { SaxesParser } from 'saxes';
import { formatBytes, LIMITS } from '../limits';
import type { Chunks } from './chunks';
import { damaged, notUtf8, truncated, Unreadable } from './unreadable';
import { BadValue } from './values';

/** Names come without their prefix, since files bind and misbind namespaces in every way. */
export interface XmlFormat {
  open(name: string, attributes: Record<string, string>, parent: string): void;
  close(name: string, text: string, parent: string): void;
  /** Takes out of a piece of the text what need not be parsed. A piece may end anywhere. */
  thin?(text: string): string;
}

const TAIL_LENGTH = 64;
/** Faults that cost no data. Apple's own export has the first two. */
const HARMLESS = /^(duplicate attribute|disallowed character\.|text data outside of root)/;

const badEntity = (line: number) =>
  new Unreadable(`Line ${line} has a bare “&” or a custom XML entity, which is never expanded.`);

/**
 * Streams a document to the format that its root element calls for. saxes knows only XML's five
 * built-in entities and reads no DTD, so nothing is ever expanded or fetched.
 */
export async function readXml(next: Chunks, formatFor: (root: string) => XmlFormat): Promise<void> {
  const parser = new SaxesParser({ xmlns: false, position: false });
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parents: string[] = [];
  let format: XmlFormat | undefined;
  let current = '';
  let text = '';
  let [sinceTag, lineOfTag] = [0, 1];
  let tail = '';

  parser.on('opentag', (tag) => {
    const name = tag.name.slice(tag.name.indexOf(':') + 1);
    if (parents.push(current) > LIMITS.xmlDepth)
      throw new Unreadable(`The file’s XML nests deeper than the limit of ${LIMITS.xmlDepth}.`);
    (format ??= formatFor(name)).open(name, tag.attributes, current);
    current = name;
    text = '';
    sinceTag = 0;
    lineOfTag = parser.line;
  });
  parser.on('closetag', () => {
    const name = current;
    current = parents.pop()!;
    format!.close(name, text, current);
    text = '';
  });
  parser.on('text', (more) => void (text += more));
  parser.on('cdata', (more) => void (text += more));
  parser.on('error', ({ message }) => {
    if (HARMLESS.test(message)) return;
    if (/entity/.test(message)) throw badEntity(lineOfTag);
    throw damaged(`line ${parser.line} is not valid XML (${message.slice(0, -1).slice(0, 80)})`);
  });

  const head = await next();
  // Without a byte order mark, UTF-16 would decode, into nonsense.
  if (head?.subarray(0, 4).includes(0)) throw notUtf8(head);
  for (let chunk = head; chunk; chunk = await next()) {
    let decoded: string;
    try {
      decoded = decoder.decode(chunk, { stream: true });
    } catch {
      throw notUtf8(head!);
    }
    // Strava puts spaces before the declaration, which XML forbids.
    if (tail === '') decoded = decoded.trimStart();
    tail = (tail + decoded.slice(-TAIL_LENGTH)).slice(-TAIL_LENGTH);
    if ((sinceTag += chunk.length) > LIMITS.xmlTextLength)
      throw new Unreadable(
        `A text in the file is longer than the limit of ${formatBytes(LIMITS.xmlTextLength)}.`,
      );
    try {
      parser.write(format?.thin?.(decoded) ?? decoded);
    } catch (error) {
      throw error instanceof BadValue
        ? new Unreadable(`On line ${parser.line}, ${error.message}.`)
        : error;
    }
  }
  if (format && parents.length === 0) return;
  // After a bare “&”, saxes takes the rest of a whole file for an entity's name, until it gets a “;”.
  if (format && tail.trimEnd().endsWith(`${parents[1] ?? current}>`)) parser.write(';');
  throw truncated();
}
