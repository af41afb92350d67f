import { counted, formatCount, formatDate, formatDistance } from '../../../text/format';
import { addDays, type LocalDate } from '../../../time/localDate';
import type { MediaItem } from '../../media/mediaItem';
import { createMapPicture } from '../../sharing/ui/drawing/mapPicture';
import { disposing, grown, type Box, type Pen } from '../../sharing/ui/drawing/pen';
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
    heading: 78,
    titleSize: 124,
    stage: { x: MARGIN, y: 240, width: COLUMN, height: 716 },
    captionSize: 24,
    days: { baseline: 1082, height: 58 },
    figures: { rows: [1162], size: 60 },
    footer: 1292,
  },
  // Story apps cover the top and bottom of a video with their own controls.
  video: {
    heading: 160,
    titleSize: 148,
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
  loadPhoto: (item: MediaItem) => Promise<Uint8Array | null>;
  /** Awaited between steps, so that the screen can draw and the user can cancel. */
  pause: () => Promise<void>;
}

const TRIP_WIDTH = 208;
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

  function drawDays({ days }: Tally) {
    const { baseline, height: tallest } = layout.days;
    const best = bestDay(recap.totals);
    const width = dayWidth * 0.62;
    pen.box(
      { x: 0, y: baseline - tallest - 2, width: RIGHT + MARGIN, height: tallest + 4 },
      { color: look.paper },
    );
    dates.forEach((date, index) => {
      const walkedM = days.get(date) ?? 0;
      const height = Math.max(3, (tallest * walkedM) / (best?.distanceM || 1));
      const color = walkedM === 0 ? look.rule : date === best?.date ? look.highlight : look.bar;
      const x = MARGIN + (index + 0.5) * dayWidth - width / 2;
      pen.box({ x, y: baseline - height, width, height }, { color }, width > 4 ? 5 : 0);
    });
  }

  async function drawPlace(place: Place | undefined, box: Box) {
    const framing = { box, bounds: place?.bounds ?? null, walks: place?.walks.length ?? 0 };
    return disposing(createMapPicture(pen, look, framing), async (map) => {
      for (const { trace } of place?.walks ?? []) {
        map.clear(trace);
        await pause();
      }
      map.show();
      return { box, unitsPerM: map.unitsPerM };
    });
  }

  return {
    drawBackdrop() {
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
      );
    },

    /** Prints dropped beside the title. */
    async drawPhotos() {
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
    },

    /** Each place has a map at its own scale: home large, and the trips in a column beside it. */
    async drawPlaces() {
      const [home, ...trips] = recap.places.slice(0, FRAMED_PLACES);
      const { stage, captionSize } = layout;
      const tripWidth = trips.length > 2 ? TRIP_WIDTH : TRIP_WIDTH + 96;
      const width = trips.length > 0 ? COLUMN - tripWidth - GAP : COLUMN;
      const map = await drawPlace(home, { ...stage, width });
      if (home) drawCaption(pen, drawing, map, home.name, captionSize);

      const label = captionSize + 20;
      const pitch = (stage.height + label) / trips.length;
      for (const [index, trip] of trips.entries()) {
        const [top, bottom] = [index, index + 1].map(
          (edge) => stage.y + 2 * Math.round((edge * pitch) / 2),
        ) as [number, number];
        const box = {
          x: RIGHT - tripWidth,
          y: top,
          width: tripWidth,
          height: bottom - top - label,
        };
        await drawPlace(trip, box);
        const lettering = {
          font: 'Rounded',
          size: captionSize * 0.78,
          minSize: 15,
          color: look.text,
          maxWidth: tripWidth,
        } as const;
        pen.text(trip.name, { x: box.x, y: bottom - label * 0.58 }, lettering);
      }
    },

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
      rows.forEach((y, row) => {
        pen.box(
          { x: 0, y: y - size / 2, width: RIGHT + MARGIN, height: size * 1.5 },
          { color: look.paper },
        );
        drawFigures(pen, look, figures.slice(row * inRow, (row + 1) * inRow), y, size);
      });
      drawDays(tally);
    },
  };
}

export async function drawRecap(pen: Pen, layout: Layout, drawing: RecapDrawing) {
  const sheet = createRecapSheet(pen, layout, drawing);
  sheet.drawBackdrop();
  sheet.drawTally(drawing.recap.totals);
  await sheet.drawPlaces();
  await sheet.drawPhotos();
}
