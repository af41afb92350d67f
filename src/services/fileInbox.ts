import type { Signal } from '../live/signal';
import type { FileSource } from './files';

export interface FileInbox {
  /** The system's file picker. Empty if the user cancels. */
  pick(options: { multiple: boolean }): Promise<FileSource[]>;
  /** Files that another app opened with this one, including those that launched it. */
  opened: Signal<FileSource[]>;
}
