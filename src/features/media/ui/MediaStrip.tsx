import type { Walk } from '../../walks/walk';

export function MediaStrip(_props: { walk: Walk }) {
  return null;
}
