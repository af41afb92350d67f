import type { Files, FileSource, Folder } from '../../../src/services/files';
import { folderAt } from './storage';

export function sourceOf(blob: Blob, name: string): FileSource {
  return {
    name,
    size: blob.size,
    read: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  };
}

function nullIfMissing(error: unknown) {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

/** One phone's files. Their URIs are blob URLs, which last until the page reloads. */
export function browserFiles(phoneName: string): Files {
  const uris = new Map<string, string>();
  const unfinished = new Set<{ folder: Folder; name: string; stream: WritableStream }>();
  const opened = new Map<string, File>();

  /** A cancelled job never closes its writer, and the browser won't remove a file that has one. */
  async function abandon(folder: Folder, name?: string) {
    for (const write of unfinished)
      if (write.folder === folder && write.name === (name ?? write.name)) {
        unfinished.delete(write);
        await write.stream.abort();
      }
  }

  async function uriOf(folder: Folder, name: string) {
    const directory = await folderAt(phoneName, folder);
    const file = await (await directory.getFileHandle(name).catch(nullIfMissing))?.getFile();
    if (!file) return null;
    const uri = uris.get(`${folder}/${name}`) ?? URL.createObjectURL(file);
    uris.set(`${folder}/${name}`, uri);
    opened.set(uri, file);
    return uri;
  }

  return {
    uriOf,
    async create(folder, name) {
      await abandon(folder, name);
      const directory = await folderAt(phoneName, folder);
      const stream = await (await directory.getFileHandle(name, { create: true })).createWritable();
      const write = { folder, name, stream };
      unfinished.add(write);
      return {
        write: (bytes) => stream.write(bytes.slice()),
        async close() {
          unfinished.delete(write);
          await stream.close();
          // A blob URL stands for the file as it was.
          uris.delete(`${folder}/${name}`);
          return (await uriOf(folder, name))!;
        },
      };
    },
    async open(uri) {
      const file = opened.get(uri);
      if (file) return sourceOf(file, file.name);
      return sourceOf(await (await fetch(uri)).blob(), uri.slice(uri.lastIndexOf('/') + 1));
    },
    async remove(folder, name) {
      await abandon(folder, name);
      await (await folderAt(phoneName, folder)).removeEntry(name).catch(nullIfMissing);
    },
    async clear(folder) {
      await abandon(folder);
      const phone = await folderAt(phoneName);
      await phone.removeEntry(folder, { recursive: true }).catch(nullIfMissing);
    },
  };
}
