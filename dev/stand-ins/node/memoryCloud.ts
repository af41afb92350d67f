import type { CloudDisk } from '../cloudStore';

export function memoryCloud(): CloudDisk & { files: Map<string, Uint8Array> } {
  const files = new Map<string, Uint8Array>();
  return {
    files,
    list: async () => [...files].map(([path, bytes]) => ({ path, size: bytes.length })),
    read: async (path) => files.get(path),
    write: async (path, bytes) => void files.set(path, bytes),
    remove: async (path) => void files.delete(path),
  };
}
