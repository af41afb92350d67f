import type * as ExpoFileSystem from 'expo-file-system';
import type { Files, FileSource, Folder } from '../../services/files';

type FileSystem = Pick<typeof ExpoFileSystem, 'Directory' | 'File' | 'FileMode' | 'Paths'>;

// A handle is held only for one call, since a cancelled job never closes its file.
function withHandle<T>(
  file: ExpoFileSystem.File,
  mode: ExpoFileSystem.FileMode,
  work: (handle: ExpoFileSystem.FileHandle) => T,
): T {
  const handle = file.open(mode);
  try {
    return work(handle);
  } finally {
    handle.close();
  }
}

/** Reads through a handle, because the library's `slice` loads the whole file. */
export function fileSource(
  { File, FileMode }: Pick<FileSystem, 'File' | 'FileMode'>,
  uri: string,
): FileSource {
  const file = new File(uri);
  if (!file.exists) throw new Error(`“${file.name}” is no longer there.`);
  const { name, size } = file;
  return {
    name,
    size,
    async read(offset, length) {
      if (offset >= size) return new Uint8Array();
      // The default mode also writes, which a file in the app's bundle refuses.
      return withHandle(file, FileMode.ReadOnly, (handle) => {
        handle.offset = offset;
        return handle.readBytes(Math.min(length, size - offset));
      });
    },
  };
}

export function appFiles(fileSystem: FileSystem): Files {
  const { Directory, File, FileMode, Paths } = fileSystem;
  // Subfolders, so that clearing one spares the database and other libraries' files.
  const directory = (folder: Folder) =>
    new Directory(folder === 'kept' ? Paths.document : Paths.cache, 'files');

  return {
    async create(folder, name) {
      const file = new File(directory(folder), name);
      file.create({ intermediates: true, overwrite: true });
      return {
        write: async (bytes) =>
          withHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes)),
        close: async () => file.uri,
      };
    },
    async uriOf(folder, name) {
      const file = new File(directory(folder), name);
      return file.exists ? file.uri : null;
    },
    open: async (uri) => fileSource(fileSystem, uri),
    async remove(folder, name) {
      const file = new File(directory(folder), name);
      if (file.exists) file.delete();
    },
    async clear(folder) {
      if (directory(folder).exists) directory(folder).delete();
    },
  };
}
