import type { Walk } from '../../walks/walk';

export function CollectedDiscoveries(_props: { walk: Walk }) {
  return null;
}
