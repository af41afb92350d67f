import type { Permission } from './system';

/** `off` is the system-wide switch; `approximate` is access without Precise Location. */
export type LocationAccess = Permission | 'approximate' | 'off';

export type LocationSource = object;
