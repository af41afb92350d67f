import { isFileLink } from '../services/fileInbox';

/** A link to a file is no screen's address. The file inbox takes it, and Import opens by itself. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  if (!isFileLink(path)) return path;
  return initial ? '/' : null;
}
