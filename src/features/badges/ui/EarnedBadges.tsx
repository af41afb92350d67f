import type { Walk } from '../../walks/walk';

export function EarnedBadges(_props: { walk: Walk }) {
  return null;
}
