import type { WeatherReading } from '../../services/weatherProvider';
import type { Units } from '../settings/settings';

const INCH_MM = 25.4;

const NAMES = {
  clear: 'Clear',
  cloudy: 'Cloudy',
  rain: 'Rain',
  snow: 'Snow',
  fog: 'Fog',
  wind: 'Windy',
  other: null,
};

export function describeWeather({ tempC, condition, precipMm }: WeatherReading, units: Units) {
  const temperature =
    units === 'mi' ? `${Math.round(tempC * 1.8 + 32)}°F` : `${Math.round(tempC)}°C`;
  const fall =
    units === 'mi' ? `${(precipMm / INCH_MM).toFixed(2)} in` : `${precipMm.toFixed(1)} mm`;
  const sky = [NAMES[condition], parseFloat(fall) > 0 && `${fall}/h`].filter(Boolean);
  return { temperature: temperature.replace('-', '−'), sky: sky.join(' · ') || 'Temperature' };
}
