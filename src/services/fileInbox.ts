import type { Signal } from '../live/signal';
import type { FileSource } from './files';

export interface FileInbox {
  /** The system's file picker. Empty if the user cancels. */
  pick(options: { multiple: boolean }): Promise<FileSource[]>;
  /** Files that another app opened with this one, including those that launched it. */
  opened: Signal<FileSource[]>;
  /** Removes the app's copies of files that it has finished reading, never the originals. */
  discard(files: readonly FileSource[]): Promise<void>;
}

/** Stands for a file that could not be opened, so that it is reported along with the others. */
export function failedFile(name: string, error: unknown): FileSource {
  return { name, size: 1, read: () => Promise.reject(error) };
}

/** "Open with" reaches the app as a link to the file. */
export const isFileLink = (url: string) => /^(file|content):/i.test(url);
