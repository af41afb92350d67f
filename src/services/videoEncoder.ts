export type VideoEncoder = object;
