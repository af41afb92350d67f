const WINDS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

/** For a bearing from 0° to 360°. */
export const compassWord = (bearingDeg: number) => WINDS[Math.round(bearingDeg / 45) % 8]!;
