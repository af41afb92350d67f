import {
  memo,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { createPortal } from 'react-dom';
import { useIsFocused } from 'expo-router';
import { wrapLon, type LatLon } from '../../../src/geo/coordinates';
import type { MapMarker, MapViewProps } from '../../../src/services/mapView';
import { isInTown, TOWN_MIN_ZOOM, TOWN_NAME } from '../../stand-ins/town/extent';
import { Button, Close } from '../panel/controls';
import { sendWalker } from '../simulator/outings';
import { useSimulator, useValue } from '../simulator/simulator';
import { borrowCanvas, returnCanvas, type Canvas } from './canvas';
import { mapLibre } from './mapLibre';

const Pin = memo(function Pin({ canvas, marker }: { canvas: Canvas; marker: MapMarker }) {
  const { lat, lon, label, anchor, onPress } = marker;
  const [pin] = useState(() => {
    const element = document.createElement('div');
    return new mapLibre.Marker({
      element,
      anchor: anchor === 'centre' ? 'center' : 'bottom',
      subpixelPositioning: true,
    });
  });
  useLayoutEffect(() => void pin.setLngLat([lon, lat]), [pin, lat, lon]);
  useLayoutEffect(() => {
    pin.addTo(canvas.map);
    return () => void pin.remove();
  }, [pin, canvas]);

  // As on a phone, each id is drawn once.
  const [look] = useState(() => marker.render(() => undefined));
  return createPortal(
    onPress ? (
      <button className="map-marker" aria-label={label} onClick={onPress}>
        {look}
      </button>
    ) : (
      <div className="map-marker" role="img" aria-label={label}>
        {look}
      </div>
    ),
    pin.getElement(),
  );
});

function Credit({ online, bottom }: { online: boolean; bottom: number }) {
  const link = (href: string, text: string) => (
    <a href={href} target="_blank" rel="noreferrer">
      {text}
    </a>
  );
  return (
    <p className="map-credit" style={{ bottom }}>
      {online && link('https://openfreemap.org', 'OpenFreeMap ')}
      {link('https://openmaptiles.org', '© OpenMapTiles ')}
      {link('https://www.openstreetmap.org/copyright', '© OpenStreetMap contributors')}
    </p>
  );
}

function WhyBlank({ bottom }: { bottom: number }) {
  const { onlineMap, features } = useSimulator();
  // Without a position the app shows the whole world, and says why itself.
  const located = useValue(features.whereabouts.access) === 'granted';
  const wanted = useValue(onlineMap);
  const [read, setRead] = useState(false);
  if (read || !located) return null;
  return (
    <div className="map-blank" role="note" style={{ bottom }}>
      <Close label="Hide this note" onPress={() => setRead(true)} />
      Only {TOWN_NAME} is built in
      {wanted ? ', and airplane mode is on.' : '.'}
      {!wanted && <Button label="Use the online map" onPress={() => onlineMap.set(true)} />}
    </div>
  );
}

export function BrowserMap({ ref, ...props }: MapViewProps) {
  const { label, scheme, interactive, fills, lines, markers } = props;
  const simulator = useSimulator();
  const connected = useValue(simulator.online);
  const online = useValue(simulator.onlineMap) && connected;
  const focused = useIsFocused();
  const host = useRef<HTMLDivElement>(null);
  const camera = useRef(props.initialCamera);
  const [canvas, setCanvas] = useState<Canvas | null>(null);
  const [inTown, setInTown] = useState(true);

  const cameToRest = useEffectEvent((at: Canvas) => {
    camera.current = at.camera();
    setInTown(isInTown(camera.current) && at.map.getZoom() >= TOWN_MIN_ZOOM);
    props.onViewport(at.viewport());
  });
  const dragged = useEffectEvent(() => props.onDrag?.());
  const pressed = useEffectEvent((point: LatLon) =>
    props.onPress ? props.onPress(point) : sendWalker(simulator, point),
  );

  useEffect(() => {
    if (!focused) return;
    performance.mark('fog outlined');
    const borrowed = borrowCanvas(host.current!);
    const { map } = borrowed;
    const listeners = [
      map.on('moveend', () => cameToRest(borrowed)),
      map.on('dragstart', () => dragged()),
      map.on('click', ({ lngLat: { lat, lng }, originalEvent }) => {
        if (originalEvent.target === map.getCanvas()) pressed({ lat, lon: wrapLon(lng) });
      }),
    ];
    const sizes = new ResizeObserver(([entry]) => entry?.contentRect.height && map.resize());
    sizes.observe(host.current!);
    borrowed.moveTo(camera.current, false);
    setCanvas(borrowed);
    return () => {
      sizes.disconnect();
      for (const listener of listeners) listener.unsubscribe();
      setCanvas(null);
      returnCanvas(borrowed);
    };
  }, [focused]);

  // Between losing the focus and the next render, the canvas may already be another screen's.
  const mine = focused ? canvas : null;
  useEffect(() => mine?.drawFills(fills), [mine, fills]);
  useEffect(() => mine?.drawLines(lines), [mine, lines]);
  useEffect(() => mine?.setLook(scheme, online), [mine, scheme, online]);
  useEffect(() => mine?.setInteractive(interactive), [mine, interactive]);
  useEffect(() => mine?.map.getCanvas().setAttribute('aria-label', label), [mine, label]);

  useImperativeHandle(ref, () => ({
    moveTo(next, { animated }) {
      camera.current = next;
      mine?.moveTo(next, animated);
    },
  }));

  return (
    <div ref={host} className="map">
      {mine && markers.map((marker) => <Pin key={marker.id} canvas={mine} marker={marker} />)}
      {interactive && !online && !inTown && <WhyBlank bottom={props.bottomInset} />}
      <Credit online={online} bottom={props.bottomInset} />
    </div>
  );
}
