/** `kept` is the user's data. The system may empty `cache` whenever the app isn't running. */
export type Folder = 'kept' | 'cache';

/** A file that can be read in pieces, in any order. */
export interface FileSource {
  name: string;
  size: number;
  /** Gives fewer bytes than asked for only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface FileWriter {
  write(bytes: Uint8Array): Promise<void>;
  /** Resolves with the finished file's URI. */
  close(): Promise<string>;
}

/** URIs last only until the next launch, since iOS moves the app's folder. Store names. */
export interface Files {
  /** Replaces any file of that name. */
  create(folder: Folder, name: string): Promise<FileWriter>;
  /** Null if there is no such file. */
  uriOf(folder: Folder, name: string): Promise<string | null>;
  open(uri: string): Promise<FileSource>;
  remove(folder: Folder, name: string): Promise<void>;
  clear(folder: Folder): Promise<void>;
}

export async function writeWhole(files: Files, folder: Folder, name: string, bytes: Uint8Array) {
  const writer = await files.create(folder, name);
  await writer.write(bytes);
  return writer.close();
}

export async function readWhole(files: Files, uri: string) {
  const file = await files.open(uri);
  return file.read(0, file.size);
}

export function fileOf(name: string, bytes: Uint8Array): FileSource {
  return {
    name,
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}
