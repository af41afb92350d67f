import { memo, useEffect, useMemo, useState } from 'react';
import { Polygon, Polyline } from 'react-native-maps';
import type { MapViewProps } from '../../services/mapView';
import type { Provider } from './camera';
import { BLANK, redraw, strokesOf, type Shape, type Stroke } from './overlays';

/** Neither map says when a polygon is on screen, so each gets this long to appear. */
export const APPEAR_MS = 200;

const Fill = memo(function Fill({ outline, holes, color, zIndex }: Omit<Shape, 'key'>) {
  return (
    <Polygon
      coordinates={outline}
      holes={holes}
      fillColor={color}
      strokeColor="transparent"
      strokeWidth={0}
      tappable={false}
      zIndex={zIndex}
    />
  );
});

const Line = memo(
  function Line({ path, color, width, zIndex }: Omit<Stroke, 'key'>) {
    return (
      <Polyline
        coordinates={path.map(({ lat, lon }) => ({ latitude: lat, longitude: lon }))}
        strokeColor={color}
        strokeWidth={width}
        lineCap="round"
        lineJoin="round"
        zIndex={zIndex}
      />
    );
  },
  (a, b) =>
    a.signature === b.signature &&
    a.color === b.color &&
    a.width === b.width &&
    a.zIndex === b.zIndex,
);

type Props = Pick<MapViewProps, 'fills' | 'lines'> & { provider: Provider };

export function MapOverlays({ fills, lines, provider }: Props) {
  const [drawing, setDrawing] = useState(() => redraw(BLANK, fills, provider));
  const isSwapping = drawing.leaving.length > 0;
  // Newer fills wait for a swap to end, so that only shapes that are on screen are ever replaced.
  if (!isSwapping && drawing.fills !== fills) setDrawing(redraw(drawing, fills, provider));

  useEffect(() => {
    if (drawing.leaving.length === 0) return;
    const timer = setTimeout(() => setDrawing({ ...drawing, leaving: [] }), APPEAR_MS);
    return () => clearTimeout(timer);
  }, [drawing]);

  // In the order of their keys, since moving a native view removes it and adds it again.
  const shapes = [...drawing.leaving, ...drawing.shapes].sort((a, b) => a.key - b.key);
  const strokes = useMemo(() => strokesOf(lines, drawing, provider), [lines, drawing, provider]);
  return (
    <>
      {shapes.map(({ key, ...shape }) => (
        <Fill key={key} {...shape} />
      ))}
      {strokes.map(({ key, ...stroke }) => (
        <Line key={key} {...stroke} />
      ))}
    </>
  );
}
