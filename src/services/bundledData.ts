import type { FileSource } from './files';

export type BundledFile = 'towns' | 'places';

/** The read-only files in assets/data. */
export interface BundledData {
  open(file: BundledFile): Promise<FileSource>;
}
