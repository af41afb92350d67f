import type { Viewport } from '../../../geo/coordinates';

export function StreetsCard(_props: { viewport: Viewport }) {
  return null;
}
