export type CloudStore = object;
