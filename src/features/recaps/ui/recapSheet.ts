import { boundsOf, type LatLon } from '../../../geo/coordinates';
import { counted, formatCount, formatDate, formatDistance } from '../../../text/format';
import { addDays, type LocalDate } from '../../../time/localDate';
import type { MediaItem } from '../../media/mediaItem';
import { createMapPicture } from '../../sharing/ui/drawing/mapPicture';
import { grown, type Box, type Pen } from '../../sharing/ui/drawing/pen';
import {
  capitals,
  COLUMN,
  drawCaption,
  drawFigures,
  drawFooter,
  drawHeading,
  MARGIN,
  RIGHT,
  type Figure,
  type Style,
} from '../../sharing/ui/drawing/sheet';
import { bestDay, type Place, type Recap, type Tally } from '../recap';
import { FRAMED_PLACES } from '../storyboard';

/** Heights from the top, in layout units. */
export const layouts = {
  poster: {
    heading: 74,
    titleSize: 116,
    stage: { x: MARGIN, y: 240, width: COLUMN, height: 716 },
    captionSize: 24,
    days: { baseline: 1080, height: 62 },
    figures: { rows: [1162], size: 60 },
    footer: 1292,
  },
  // Story apps cover the top and bottom of a video with their own controls.
  video: {
    heading: 156,
    titleSize: 140,
    stage: { x: MARGIN, y: 352, width: COLUMN, height: 880 },
    captionSize: 32,
    days: { baseline: 1384, height: 64 },
    figures: { rows: [1480, 1632], size: 88 },
    footer: 1782,
  },
};

export type Layout = typeof layouts.poster;

export interface RecapDrawing extends Style {
  recap: Recap;
  /** The privacy circles that a preview outlines. */
  marked?: readonly LatLon[];
  loadPhoto: (item: MediaItem) => Promise<Uint8Array | null>;
  /** Awaited between steps, so that the screen can draw and the user can cancel. */
  pause: () => Promise<void>;
}

/** By the number of trips. More trips than these take two columns. */
const TRIP_WIDTHS = [0, 280, 260, 208, 176];
const PAIRED_TRIP_WIDTH = 152;
const GAP = 20;
const NAMED_TOWNS = 5;

export const dayAndMonth = (date: LocalDate) => formatDate(date, 'medium').split(',')[0]!;

/** The parts of a recap. The poster draws each once, and the video draws again those that move. */
export function createRecapSheet(pen: Pen, layout: Layout, drawing: RecapDrawing) {
  const { recap, look, units, pause } = drawing;
  const dates: LocalDate[] = [];
  for (let date = recap.dates.from; date <= recap.dates.to; date = addDays(date, 1))
    dates.push(date);
  const dayWidth = COLUMN / dates.length;

  function drawCalendar() {
    const y = layout.days.baseline + 18;
    dates.forEach((date, index) => {
      const x = MARGIN + index * dayWidth;
      const lettering = capitals(look.secondary, layout.captionSize / 2);
      if (recap.period === 'month')
        pen.text(
          `${index + 1}`,
          { x: x + dayWidth / 2, y },
          { ...lettering, tracking: 0, align: 'centre' },
        );
      else if (date.endsWith('-01'))
        pen.text(dayAndMonth(date).slice(0, 3).toUpperCase(), { x, y }, lettering);
    });
  }

  const longestDay = bestDay(recap.totals);
  const drawnDays = new Map<LocalDate, number>();
  const drawnRows: string[] = [];

  function drawDay(date: LocalDate, index: number, walkedM: number) {
    const { baseline, height: tallest } = layout.days;
    // Whole pixels, or a year's thin bars would shimmer.
    const snap = (length: number) => Math.round(length * pen.scale) / pen.scale;
    const width = Math.max(1 / pen.scale, snap(Math.min(10, dayWidth * 0.55)));
    const x = snap(MARGIN + (index + 0.5) * dayWidth - width / 2);
    const height = Math.max(3, width, (tallest * walkedM) / (longestDay?.distanceM || 1));
    const color = walkedM === 0 ? look.rule : date === longestDay?.date ? look.highlight : look.bar;
    pen.box({ x, y: baseline - tallest, width, height: tallest }, { color: look.paper });
    pen.box({ x, y: baseline - height, width, height }, { color }, width > 4 ? width / 2 : 0);
    drawnDays.set(date, walkedM);
  }

  async function drawPlace(place: Place | undefined, box: Box) {
    const traces = place?.walks.map(({ trace }) => trace) ?? [];
    const map = createMapPicture(pen, look, {
      box,
      bounds: place?.bounds ?? boundsOf(recap.circles.slice(0, 1)),
      walks: traces.length,
    });
    await map.draw(traces, pause);
    map.markHidden(pen, drawing.marked ?? []);
    return map;
  }

  function drawBackdrop() {
    const [month = '', year = ''] = formatDate(recap.dates.from, 'month').split(' ');
    const words =
      recap.period === 'year'
        ? { kicker: 'A year on foot', title: year }
        : { kicker: `A month on foot · ${year}`, title: month };
    const { towns } = recap;
    const unnamed =
      towns.length > NAMED_TOWNS ? [counted(towns.length - NAMED_TOWNS, 'more town')] : [];
    pen.clear(look.paper);
    drawHeading(pen, look, {
      ...words,
      y: layout.heading,
      size: layout.titleSize,
      maxWidth: COLUMN - recap.photos.length * 128,
    });
    drawCalendar();
    drawFooter(
      pen,
      look,
      [...towns.slice(0, NAMED_TOWNS), ...unnamed].join(' · '),
      layout.footer,
      layout.captionSize * 0.84,
    );
  }

  /** Prints dropped beside the title. */
  async function drawPhotos() {
    for (const [index, item] of recap.photos.entries()) {
      const photo = await drawing.loadPhoto(item);
      if (!photo) continue;
      const fromRight = recap.photos.length - 1 - index;
      const centre = {
        x: RIGHT - 70 - fromRight * 114,
        y: layout.stage.y - 104 - (fromRight % 2) * 8,
      };
      const print = grown({ ...centre, width: 0, height: 0 }, 64);
      pen.turned([5, -3, 4][fromRight] ?? 0, centre, () => {
        pen.box(grown(print, 2), { color: 'black', alpha: 0.12 }, 16);
        pen.box(print, { color: look.print }, 14);
        pen.within(grown(print, -6), 9, () => pen.photo(photo, grown(print, -5)));
      });
    }
  }

  /** Each place has a map at its own scale: home large, and the trips beside it. */
  async function drawPlaces() {
    const [home, ...trips] = recap.places.slice(0, FRAMED_PLACES);
    const { stage, captionSize } = layout;
    const tripWidth = TRIP_WIDTHS[trips.length] ?? PAIRED_TRIP_WIDTH;
    const columns = Math.ceil(trips.length / (TRIP_WIDTHS.length - 1));
    const width = COLUMN - columns * (tripWidth + GAP);
    const map = await drawPlace(home, { ...stage, width });
    if (home) drawCaption(pen, drawing, map, home.name, captionSize);
    else
      pen.text(
        'Kept under fog',
        { x: stage.x + width / 2, y: stage.y + stage.height * 0.4 },
        { font: 'Rounded', size: 48, color: look.secondary, align: 'centre' },
      );

    const label = captionSize * 2.25;
    const pitch = (stage.height + label) / Math.ceil(trips.length / columns);
    for (const [index, trip] of trips.entries()) {
      const row = Math.floor(index / columns);
      const [top, bottom] = [row, row + 1].map(
        (edge) => stage.y + 2 * Math.round((edge * pitch) / 2),
      ) as [number, number];
      const x = stage.x + width + GAP + (index % columns) * (tripWidth + GAP);
      const box = {
        x,
        y: top,
        width: index === trips.length - 1 ? RIGHT - x : tripWidth,
        height: bottom - top - label,
      };
      await drawPlace(trip, box);
      const lettering = {
        font: 'Rounded',
        size: captionSize * 0.78,
        minSize: 15,
        color: look.text,
        maxWidth: box.width,
      } as const;
      pen.text(trip.name, { x: box.x, y: bottom - label + captionSize * 0.9 }, lettering);
    }
  }

  return {
    drawBackdrop,

    /** Everything but the totals. */
    async drawPictures() {
      drawBackdrop();
      await drawPlaces();
      await drawPhotos();
    },

    /** Draws only what differs from the last tally, and returns whether anything did. */
    drawTally(tally: Tally) {
      const best = bestDay(tally);
      // A walk counts from its first step. The slack is for shares that sum to a hair over one.
      const walks = Math.max(0, Math.ceil(tally.walks - 1e-6));
      const figures: Figure[] = [
        { label: 'Distance', value: formatDistance(tally.distanceM, units) },
        { label: 'New ground', value: formatDistance(tally.newGroundM, units) },
        { label: walks === 1 ? 'Walk' : 'Walks', value: formatCount(walks) },
        {
          label: best ? `Best day · ${dayAndMonth(best.date)}` : 'Best day',
          value: formatDistance(best?.distanceM ?? 0, units),
          highlighted: true,
        },
      ];
      const { rows, size } = layout.figures;
      const inRow = figures.length / rows.length;
      let moved = false;
      rows.forEach((y, row) => {
        const shown = figures.slice(row * inRow, (row + 1) * inRow);
        if (drawnRows[row] === JSON.stringify(shown)) return;
        drawnRows[row] = JSON.stringify(shown);
        pen.box(
          { x: 0, y: y - size / 2, width: RIGHT + MARGIN, height: size * 1.5 },
          { color: look.paper },
        );
        drawFigures(pen, look, shown, y, size);
        moved = true;
      });
      dates.forEach((date, index) => {
        const walkedM = tally.days.get(date) ?? 0;
        if (drawnDays.get(date) === walkedM) return;
        drawDay(date, index, walkedM);
        moved = true;
      });
      return moved;
    },
  };
}

export async function drawRecap(pen: Pen, layout: Layout, drawing: RecapDrawing) {
  const sheet = createRecapSheet(pen, layout, drawing);
  await sheet.drawPictures();
  sheet.drawTally(drawing.recap.totals);
}
