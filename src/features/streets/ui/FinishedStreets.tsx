import type { Walk } from '../../walks/walk';

export function FinishedStreets(_props: { walk: Walk }) {
  return null;
}
