import type { Walk } from '../../walks/walk';

export function ExportWalkRow(_props: { walk: Walk }) {
  return null;
}
