import { join } from 'node:path';
import type { BundledData } from '../../../src/services/bundledData';
import { fileAt } from './files';

export function nodeBundledData(): BundledData {
  return { open: (file) => fileAt(join(__dirname, `../../../assets/data/${file}.db`)) };
}
