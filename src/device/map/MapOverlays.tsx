import { memo, useEffect, useState } from 'react';
import { Polygon, Polyline } from 'react-native-maps';
import type { MapViewProps } from '../../services/mapView';
import type { Provider } from './camera';
import { BLANK, redraw, type Shape, type Stroke } from './overlays';

/** Neither map says when an overlay is on screen, so each gets this long to appear. */
export const APPEAR_MS = 200;

const Overlay = memo(function Overlay({ of }: { of: Shape | Stroke }) {
  return 'outline' in of ? (
    <Polygon
      coordinates={of.outline}
      holes={of.holes}
      fillColor={of.color}
      strokeColor="transparent"
      strokeWidth={0}
      tappable={false}
      zIndex={of.zIndex}
    />
  ) : (
    <Polyline
      coordinates={of.path}
      strokeColor={of.color}
      strokeWidth={of.width}
      lineCap="round"
      lineJoin="round"
      zIndex={of.zIndex}
    />
  );
});

type Props = Pick<MapViewProps, 'fills' | 'lines'> & { provider: Provider };

export function MapOverlays({ provider, ...layers }: Props) {
  const [drawing, setDrawing] = useState(() => redraw(BLANK, layers, provider));
  const isBehind = drawing.fills !== layers.fills || drawing.lines !== layers.lines;
  // Newer layers wait for a swap to end, so that only what is on screen is ever replaced.
  if (isBehind && drawing.leaving.length === 0) setDrawing(redraw(drawing, layers, provider));

  useEffect(() => {
    if (drawing.leaving.length === 0) return;
    const timer = setTimeout(() => setDrawing({ ...drawing, leaving: [] }), APPEAR_MS);
    return () => clearTimeout(timer);
  }, [drawing]);

  // In the order of their keys, since moving a native view removes it and adds it again.
  return [...drawing.leaving, ...drawing.shapes, ...drawing.strokes]
    .sort((a, b) => a.key - b.key)
    .map((overlay) => <Overlay key={overlay.key} of={overlay} />);
}
