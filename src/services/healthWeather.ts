import type { WeatherReading } from './weatherProvider';

/** The values of `HKWeatherCondition`. */
const CONDITION_CODES: [WeatherReading['condition'], number[]][] = [
  ['clear', [1, 2]],
  ['cloudy', [3, 4, 5]],
  ['fog', [6, 7]],
  ['wind', [8, 9]],
  ['snow', [12, 14, 18, 20]],
  ['rain', [15, 16, 17, 19, 21, 22, 23, 24, 25]],
];

/** The weather in a workout's metadata, which holds no amount of rain and often no condition. */
export function healthWeather(tempC: number, conditionCode = 0): WeatherReading {
  const condition = CONDITION_CODES.find(([, codes]) => codes.includes(conditionCode))?.[0];
  return { tempC, condition: condition ?? 'other', precipMm: 0 };
}
