import { Zip, ZipDeflate } from 'fflate';
import type { FileWriter } from '../../services/files';

/** `unzip` garbles accents in the names of entries that claim to come from DOS, the default. */
const UNIX_FILE = { os: 3, attrs: 0o644 << 16 };

/** Streams a zip into a file. End each entry before adding the next, and nothing piles up. */
export function createZipWriter(file: FileWriter) {
  const packed: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    if (bytes.length > 0) packed.push(bytes);
  });

  async function flush() {
    for (const bytes of packed.splice(0)) await file.write(bytes);
  }

  return {
    /** Returns the function that writes the entry, piece by piece. */
    add(name: string, modifiedAt: number) {
      const entry = new ZipDeflate(name, { level: 3 });
      Object.assign(entry, UNIX_FILE, { mtime: modifiedAt });
      zip.add(entry);
      return (bytes: Uint8Array, isLast: boolean) => {
        entry.push(bytes, isLast);
        return flush();
      };
    },
    async close() {
      zip.end();
      await flush();
      return file.close();
    },
  };
}
