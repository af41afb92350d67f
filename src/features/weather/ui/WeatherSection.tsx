import type { Walk } from '../../walks/walk';

export function WeatherSection(_props: { walk: Walk }) {
  return null;
}
