import { createMapPicture } from '../../sharing/ui/drawing/mapPicture';
import { createPen, disposing, type Pen } from '../../sharing/ui/drawing/pen';
import { drawCaption, RIGHT } from '../../sharing/ui/drawing/sheet';
import type { Place } from '../recap';
import { scenes, VIDEO, type Moment } from '../storyboard';
import { createLiftingFog } from './liftingFog';
import { createRecapSheet, dayAndMonth, layouts, type RecapDrawing } from './recapSheet';

const FADE_FRAMES = 5;
const layout = layouts.video;
const { stage } = layout;

const ABOVE_TOTALS = {
  x: 0,
  y: 0,
  width: VIDEO.width,
  height: layout.days.baseline - layout.days.height - 8,
};
const MAP_AND_CAPTION = { ...ABOVE_TOTALS, y: stage.y, height: ABOVE_TOTALS.height - stage.y };
const DATE = { x: RIGHT - 170, y: stage.y - 104, width: 174, height: 60 };

/**
 * Draws the video's frames on the pen, one after another. The surface keeps each frame, so the next
 * costs only what moved. `onFrame` is told when nothing did.
 */
export async function drawFilm(
  pen: Pen,
  drawing: RecapDrawing,
  onFrame: (moved: boolean) => Promise<void>,
) {
  const { recap, look } = drawing;
  const sheet = createRecapSheet(pen, layout, drawing);
  const dateLettering = {
    font: 'Rounded',
    size: 44,
    color: look.secondary,
    align: 'right',
  } as const;

  function walkThrough(place: Place, moments: Iterable<Moment>, fogReturns: boolean) {
    const framing = { box: stage, bounds: place.bounds, walks: place.walks.length };
    const map = createMapPicture(pen, look, framing);
    pen.box(MAP_AND_CAPTION, { color: look.paper });
    map.drawFog();
    drawCaption(pen, drawing, map, place.name, layout.captionSize);

    return disposing(createLiftingFog(pen, map, drawing.marked ?? []), async (fog) => {
      for (const { walked, date, tally, framesLeft } of moments) {
        fog.clear(walked);
        sheet.drawTally(tally);
        if (date) {
          pen.box(DATE, { color: look.paper });
          pen.text(dayAndMonth(date), { x: RIGHT, y: DATE.y + DATE.height / 2 }, dateLettering);
        }
        // Each step covers its share of what still shows, so the fade is even.
        const fading = fogReturns && framesLeft <= FADE_FRAMES;
        if (fading) map.drawFog(1 / framesLeft);
        await onFrame(date !== null || fading);
      }
    });
  }

  function showAll(moments: Iterable<Moment>) {
    return disposing(createPen(pen.kit, ABOVE_TOTALS, pen.scale), async (poster) => {
      await createRecapSheet(poster, layout, drawing).drawPictures();
      let fadeLeft = FADE_FRAMES;
      for (const { tally } of moments) {
        const fading = fadeLeft > 0;
        if (fading) pen.layer(poster, ABOVE_TOTALS, 1 / fadeLeft--);
        await onFrame(sheet.drawTally(tally) || fading);
      }
    });
  }

  sheet.drawBackdrop();
  const all = scenes(recap);
  for (const [index, { place, moments }] of all.entries())
    await (place ? walkThrough(place, moments, !!all[index + 1]?.place) : showAll(moments));
}
