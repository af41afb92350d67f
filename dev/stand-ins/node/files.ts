import { existsSync } from 'node:fs';
import { appendFile, mkdir, open, rm, stat, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { Files, FileSource } from '../../../src/services/files';

export async function fileAt(path: string): Promise<FileSource> {
  const { size } = await stat(path);
  return {
    name: basename(path),
    size,
    async read(offset, length) {
      const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
      const handle = await open(path);
      try {
        await handle.read(bytes, 0, bytes.length, offset);
      } finally {
        await handle.close();
      }
      return bytes;
    },
  };
}

export function nodeFiles(root: string): Files {
  return {
    async create(folder, name) {
      const path = join(root, folder, name);
      await mkdir(join(root, folder), { recursive: true });
      await writeFile(path, '');
      return {
        write: (bytes) => appendFile(path, bytes),
        close: async () => pathToFileURL(path).href,
      };
    },
    async uriOf(folder, name) {
      const path = join(root, folder, name);
      return existsSync(path) ? pathToFileURL(path).href : null;
    },
    open: (uri) => fileAt(fileURLToPath(uri)),
    remove: (folder, name) => rm(join(root, folder, name), { force: true }),
    clear: (folder) => rm(join(root, folder), { recursive: true, force: true }),
  };
}
