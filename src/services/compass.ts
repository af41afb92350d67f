export type Compass = object;
