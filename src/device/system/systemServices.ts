import type { Services } from '../../services/services';

export function systemServices() {
  return {} as Pick<
    Services,
    | 'databaseFile'
    | 'settingsStore'
    | 'cellStore'
    | 'files'
    | 'clock'
    | 'lifecycle'
    | 'network'
    | 'system'
    | 'haptics'
  >;
}
