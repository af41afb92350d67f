import type { VideoWriter } from '../../../services/videoEncoder';
import type { Kit } from '../../sharing/ui/drawing/kit';
import { createPen, disposing } from '../../sharing/ui/drawing/pen';
import { PORTRAIT } from '../../sharing/ui/drawing/sheet';
import type { Recaps } from '../recaps';
import { VIDEO } from '../storyboard';
import { drawFilm } from './recapFilm';
import { drawRecap, layouts, type RecapDrawing } from './recapSheet';

/** Gives 2160 × 2700 pixels. */
const POSTER_SCALE = 2;

export type RecapFormat = keyof typeof layouts;

export function drawPoster(kit: Kit, drawing: RecapDrawing) {
  return disposing(createPen(kit, PORTRAIT, POSTER_SCALE), (pen) =>
    drawRecap(pen, layouts.poster, drawing).then(pen.png),
  );
}

export function drawFrames(kit: Kit, drawing: RecapDrawing, addFrame: VideoWriter['addFrame']) {
  let pixels: Uint8Array | undefined;
  return disposing(createPen(kit, VIDEO, 1), (pen) =>
    drawFilm(pen, drawing, (moved) => {
      if (moved || !pixels) pixels = pen.rgba();
      return addFrame(pixels);
    }),
  );
}

export function exportRecap(
  recaps: Recaps,
  kit: Kit,
  format: RecapFormat,
  subject: Omit<RecapDrawing, 'pause'>,
) {
  const { recap } = subject;
  return format === 'poster'
    ? recaps.exportPoster(recap, (pause) => drawPoster(kit, { ...subject, pause }))
    : recaps.exportVideo(recap, (pause, add) => drawFrames(kit, { ...subject, pause }, add));
}
