import { bookkeeping } from './v1/bookkeeping';
import { fog } from './v1/fog';
import { health } from './v1/health';
import { imports } from './v1/imports';
import { media } from './v1/media';
import { pro } from './v1/pro';
import { streets } from './v1/streets';
import { sync } from './v1/sync';
import { towns } from './v1/towns';
import { walks } from './v1/walks';
import { watch } from './v1/watch';

/** Each script runs once, in order. A released script never changes: add another. */
export const migrations: readonly string[] = [
  [bookkeeping, walks, fog, towns, health, media, watch, pro, imports, streets, sync].join(''),
];
