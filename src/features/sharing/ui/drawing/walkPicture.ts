import { boundsOf } from '../../../../geo/coordinates';
import {
  counted,
  formatDate,
  formatDistance,
  formatDuration,
  formatPace,
} from '../../../../text/format';
import type { MediaItem } from '../../../media/mediaItem';
import type { Walk } from '../../../walks/walk';
import { walkTitle } from '../../../walks/walkTitle';
import type { SharedWalk } from '../../sharing';
import { endsOf, isHidden } from '../../trace';
import type { Look } from './looks';
import { createMapPicture } from './mapPicture';
import { grown, type Pen, type Point } from './pen';
import {
  COLUMN,
  drawCaption,
  drawFigures,
  drawFooter,
  drawHeading,
  MARGIN,
  type Figure,
  type Style,
} from './sheet';

const MAP = { x: MARGIN, y: 212, width: COLUMN, height: 816 };
const PIN = 104;
const MOST_PINS = 6;

interface Extras {
  items: readonly MediaItem[];
  loadPhoto: (item: MediaItem) => Promise<Uint8Array | null>;
  markHidden: boolean;
}

function figuresOf(walk: Walk, { units }: Style): Figure[] {
  return [
    { label: 'Distance', value: formatDistance(walk.distanceM, units) },
    { label: 'Time', value: formatDuration(walk.durationS) },
    walk.newGroundM > 0
      ? { label: 'New ground', value: formatDistance(walk.newGroundM, units), highlighted: true }
      : { label: 'Pace', value: `${formatPace(walk.distanceM, walk.durationS, units)} /${units}` },
  ];
}

function drawPin(pen: Pen, look: Look, tip: Point, photo: Uint8Array) {
  // Near the top edge it hangs below its point.
  const side = tip.y - MAP.y < PIN + 40 ? 1 : -1;
  const frame = grown({ x: tip.x, y: tip.y + side * (PIN / 2 + 16), width: 0, height: 0 }, PIN / 2);
  const neck = tip.y + side * 18;
  pen.box({ ...grown(frame, 2), y: frame.y + 1 }, { color: 'black', alpha: 0.14 }, 26);
  pen.shape(
    (path) => path.addPoly([tip, { x: tip.x - 15, y: neck }, { x: tip.x + 15, y: neck }], true),
    { color: look.print },
  );
  pen.box(frame, { color: look.print }, 24);
  pen.within(grown(frame, -6), 18, () => pen.photo(photo, grown(frame, -6)));
}

export async function drawWalkPicture(pen: Pen, shared: SharedWalk, style: Style, extras: Extras) {
  const { walk, trace, circles, town } = shared;
  const { look } = style;
  pen.clear(look.paper);
  const kicker = formatDate(walk.localDate, 'full');
  drawHeading(pen, look, { kicker, title: walkTitle(walk), y: 80, size: 84, maxWidth: COLUMN });
  drawFigures(pen, look, figuresOf(walk, style), 1148, 76);
  const counts = [
    walk.steps > 0 && counted(walk.steps, 'step'),
    walk.newCells > 0 && counted(walk.newCells, 'new cell'),
  ];
  drawFooter(pen, look, counts.filter(Boolean).join(' · '), 1288);

  const bounds = boundsOf(trace.length > 0 ? trace.flat() : circles);
  const map = createMapPicture(pen, look, { box: MAP, bounds, walks: 1 });
  await map.draw([trace]);
  drawCaption(pen, style, map, town);
  if (extras.markHidden) map.markHidden(pen, circles);
  for (const end of circles.length === 0 ? endsOf(trace) : []) {
    pen.dot(map.pointOf(end), 14, { color: look.print });
    pen.dot(map.pointOf(end), 9, { color: look.highlight });
  }

  const tips: Point[] = [];
  for (const item of extras.items) {
    if (item.kind !== 'photo' || isHidden(item, circles) || tips.length === MOST_PINS) continue;
    const tip = map.pointOf(item);
    if (tips.some(({ x, y }) => Math.hypot(x - tip.x, y - tip.y) < PIN * 1.2)) continue;
    const photo = await extras.loadPhoto(item);
    if (!photo) continue;
    tips.push(tip);
    map.overlay(() => drawPin(pen, look, tip, photo));
  }
}
