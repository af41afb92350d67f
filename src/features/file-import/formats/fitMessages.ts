import { joined, viewOf, type Chunks } from './chunks';
import { damaged, truncated } from './unreadable';

export interface FitFormat {
  /** `field` gives a whole-number field by its number in the profile, or NaN if it has no value. */
  message(type: number, field: (number: number) => number): void;
  /** Follows a file's checksum. Further files may be chained on. */
  end(): void;
}

interface Layout {
  type: number;
  littleEndian: boolean;
  bytes: number;
  fields: Map<number, { offset: number; size: number; baseType: number }>;
}

export const TIMESTAMP = 253;
const SIGNATURE = 0x2e464954;
const [HEADER_BYTES, DEFINITION_BYTES, FIELD_BYTES, CRC_BYTES] = [12, 6, 3, 2];
const [SHORT_TIME, DEFINITION, DEVELOPER_FIELDS] = [0x80, 0x40, 0x20];
const SINT32 = 5;

const CRC_TABLE = Uint16Array.from({ length: 256 }, (_, crc) => {
  for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? (crc >> 1) ^ 0xa001 : crc >> 1;
  return crc;
});

/** Each type's greatest value means that there is none. */
const unless = (none: number, value: number) => (value === none ? NaN : value);

/** Streams the messages of a FIT file. fit-file-parser reads only a whole file, in one go. */
export async function readFitMessages(next: Chunks, format: FitFormat): Promise<void> {
  let bytes: Uint8Array = new Uint8Array();
  let view = viewOf(bytes);
  let [at, crc] = [0, 0];
  /** Of the current file's messages. Null between files. */
  let bytesLeft: number | null = null;
  let layouts: Layout[] = [];
  let timestamp = NaN;

  // NaN stands for a byte that has yet to come, and so makes any size worked out from it wait.
  const byte = (offset: number) => bytes[at + offset] ?? NaN;
  const isDefinition = () => (byte(0) & (SHORT_TIME | DEFINITION)) === DEFINITION;

  function layoutOfMessage(): Layout {
    const layout = layouts[byte(0) & SHORT_TIME ? (byte(0) >> 5) & 3 : byte(0) & 15];
    if (!layout) throw damaged('it is not valid FIT');
    return layout;
  }

  function sizeOfNext(): number {
    if (bytesLeft === null) return Math.max(byte(0), HEADER_BYTES);
    if (bytesLeft === 0) return CRC_BYTES;
    if (!isDefinition()) return layoutOfMessage().bytes;
    const size = DEFINITION_BYTES + FIELD_BYTES * byte(DEFINITION_BYTES - 1);
    return byte(0) & DEVELOPER_FIELDS ? size + 1 + FIELD_BYTES * byte(size) : size;
  }

  function readDefinition(end: number) {
    const littleEndian = byte(2) === 0;
    const type = view.getUint16(at + 3, littleEndian);
    const fields: Layout['fields'] = new Map();
    let [place, offset] = [DEFINITION_BYTES, 1];
    for (let count = byte(place - 1); count > 0; count--, place += FIELD_BYTES) {
      fields.set(byte(place), { offset, size: byte(place + 1), baseType: byte(place + 2) & 31 });
      offset += byte(place + 1);
    }
    for (place++; place < end; place += FIELD_BYTES) offset += byte(place + 1);
    layouts[byte(0) & 15] = { type, littleEndian, bytes: offset, fields };
  }

  function readField({ fields, littleEndian }: Layout, number: number): number {
    const { offset = 0, size, baseType } = fields.get(number) ?? {};
    if (size === 1) return unless(0xff, byte(offset));
    if (size === 2) return unless(0xffff, view.getUint16(at + offset, littleEndian));
    if (size !== 4) return NaN;
    return baseType === SINT32
      ? unless(0x7fffffff, view.getInt32(at + offset, littleEndian))
      : unless(0xffffffff, view.getUint32(at + offset, littleEndian));
  }

  function readMessage() {
    const layout = layoutOfMessage();
    // A short time is the low five bits of a time that follows the last one.
    const time =
      byte(0) & SHORT_TIME
        ? timestamp + ((byte(0) - timestamp) & 31)
        : readField(layout, TIMESTAMP);
    if (time >= 0) timestamp = time;
    format.message(layout.type, (number) =>
      number === TIMESTAMP ? time : readField(layout, number),
    );
  }

  for (let chunk; (chunk = await next());) {
    bytes = joined([bytes.subarray(at), chunk]);
    view = viewOf(bytes);
    at = 0;
    for (let size; at < bytes.length && at + (size = sizeOfNext()) <= bytes.length; at += size) {
      for (let i = at; i < at + size; i++) crc = (crc >> 8) ^ CRC_TABLE[(crc ^ bytes[i]!) & 255]!;
      if (bytesLeft === null) {
        // Some devices pad a file to a whole block.
        if (view.getUint32(at + 8) !== SIGNATURE) return;
        bytesLeft = view.getUint32(at + 4, true);
        layouts = [];
      } else if (bytesLeft === 0) {
        if (crc !== 0) throw damaged('its checksum is wrong');
        bytesLeft = null;
        format.end();
      } else if ((bytesLeft -= size) < 0) throw damaged('it is not valid FIT');
      else if (isDefinition()) readDefinition(size);
      else readMessage();
    }
  }
  const inHeader = byte(0) === HEADER_BYTES || byte(0) === HEADER_BYTES + CRC_BYTES;
  if (bytesLeft !== null || inHeader) throw truncated();
}
