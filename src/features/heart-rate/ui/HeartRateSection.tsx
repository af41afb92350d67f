import type { Walk } from '../../walks/walk';

export function HeartRateSection(_props: { walk: Walk }) {
  return null;
}
