export type LiveActivity = object;
