export type BundledData = object;
