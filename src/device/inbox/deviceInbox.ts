import type * as ExpoDocumentPicker from 'expo-document-picker';
import type * as ExpoFileSystem from 'expo-file-system';
import type * as ExpoLinking from 'expo-linking';
import { createSignal } from '../../live/signal';
import { failedFile, isFileLink, type FileInbox } from '../../services/fileInbox';
import type { Files, FileSource } from '../../services/files';

interface Libraries {
  picker: Pick<typeof ExpoDocumentPicker, 'getDocumentAsync'>;
  linking: Pick<typeof ExpoLinking, 'getLinkingURL' | 'addEventListener'>;
  fileSystem: Pick<typeof ExpoFileSystem, 'File'>;
  files: Files;
}

/** iOS hands a file over as a copy in this folder, where it would stay for good. */
const SYSTEM_COPY = /^file:.*\/Documents\/Inbox\/[^/]+$/;

export function deviceInbox({
  picker,
  linking,
  fileSystem: { File },
  files,
}: Libraries): FileInbox {
  const opened = createSignal<FileSource[]>();
  const cacheNames = new WeakMap<FileSource, string>();
  const arriving = new Set<string>();
  let adopted = 0;

  /** Brings the file into the app's cache folder, which "Delete all data" empties. */
  async function adopt(uri: string, name: string, ours: boolean): Promise<FileSource> {
    try {
      const cacheName = `inbox-${adopted++}`;
      const target = await (await files.create('cache', cacheName)).close();
      await new File(uri)[ours ? 'move' : 'copy'](new File(target), { overwrite: true });
      const file = { ...(await files.open(target)), name };
      cacheNames.set(file, cacheName);
      return file;
    } catch (error) {
      return failedFile(name, error);
    }
  }

  async function receive(url: string | null) {
    // A file that launches the app may come both as the first link and as an event.
    if (!url || !isFileLink(url) || arriving.has(url)) return;
    arriving.add(url);
    opened.emit([await adopt(url, new File(url).name, SYSTEM_COPY.test(url))]);
    arriving.delete(url);
  }

  linking.addEventListener('url', ({ url }) => void receive(url));
  void receive(linking.getLinkingURL());

  return {
    opened,
    async pick({ multiple }) {
      // Any type, because iOS greys out files whose type another app has declared its own way.
      const { assets } = await picker.getDocumentAsync({ multiple, copyToCacheDirectory: true });
      const picked: FileSource[] = [];
      for (const { uri, name } of assets ?? [])
        picked.push(await adopt(uri, name, uri.startsWith('file:')));
      return picked;
    },
    async discard(read) {
      for (const file of read) {
        const cacheName = cacheNames.get(file);
        if (cacheName) await files.remove('cache', cacheName);
      }
    },
  };
}
