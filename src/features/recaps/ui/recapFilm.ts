import { createMapPicture, type MapPicture } from '../../sharing/ui/drawing/mapPicture';
import { createPen, disposing, type Box, type Pen } from '../../sharing/ui/drawing/pen';
import { drawCaption, RIGHT } from '../../sharing/ui/drawing/sheet';
import { moments, VIDEO, type Moment } from '../storyboard';
import { createRecapSheet, dayAndMonth, drawRecap, layouts, type RecapDrawing } from './recapSheet';

const FADE_FRAMES = 5;
const layout = layouts.video;

/** Everything above the totals, which each scene replaces. */
const SCENE = { width: VIDEO.width, height: layout.days.baseline - layout.days.height - 8 };
const DATE: Box = { x: RIGHT - 180, y: layout.stage.y - 80, width: 184, height: 60 };

/**
 * Draws the video's frames on the pen, one after another. The surface keeps each frame, so the next
 * costs only what moved.
 */
export function drawFilm(pen: Pen, drawing: RecapDrawing, onFrame: () => Promise<void>) {
  const { recap, look } = drawing;
  const sheet = createRecapSheet(pen, layout, drawing);

  return disposing(createPen(pen.kit, SCENE, pen.scale), async (scene) => {
    const stage = { map: null as MapPicture | null, behindWalker: null as Box | null };

    async function openScene({ place }: Moment) {
      stage.map?.dispose();
      stage.map = stage.behindWalker = null;
      if (!place) return drawRecap(scene, layout, drawing);
      const framing = { box: layout.stage, bounds: place.bounds, walks: place.walks.length };
      stage.map = createMapPicture(scene, look, framing);
      createRecapSheet(scene, layout, drawing).drawBackdrop();
      stage.map.show();
      drawCaption(scene, drawing, stage.map, place.name, layout.captionSize);
    }

    /** Returns the parts of the scene that changed. */
    function advance(map: MapPicture, { walked, date }: Moment): Box[] {
      const changed = [stage.behindWalker, map.clear(walked)].filter((box) => box !== null);
      for (const box of changed) map.show(box);
      const walker = walked.at(-1)?.at(-1);
      stage.behindWalker = walker ? map.drawWalker(walker) : null;

      scene.box(DATE, { color: look.paper });
      const lettering = {
        font: 'Rounded',
        size: 44,
        color: look.secondary,
        align: 'right',
      } as const;
      if (date) scene.text(dayAndMonth(date), { x: RIGHT, y: DATE.y + DATE.height / 2 }, lettering);
      return [...changed, DATE];
    }

    sheet.drawBackdrop();
    let counted = -1;
    let opening = true;
    try {
      for (const moment of moments(recap)) {
        if (moment.frame === 0) await openScene(moment);
        const changed = stage.map ? advance(stage.map, moment) : [];
        const showScene = (alpha: number) =>
          pen.layer(scene, { x: 0, y: 0 }, { alpha, blend: alpha < 1 ? 'SrcOver' : 'Src' });
        // Each step covers its share of what is left of the last scene, so the fade is even.
        if (moment.frame < FADE_FRAMES) showScene(opening ? 1 : 1 / (FADE_FRAMES - moment.frame));
        else for (const box of changed) pen.within(box, 0, () => showScene(1));
        opening &&= moment.frame < FADE_FRAMES;

        if (moment.tally.walks !== counted) sheet.drawTally(moment.tally);
        counted = moment.tally.walks;
        await onFrame();
      }
    } finally {
      stage.map?.dispose();
    }
  });
}
