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

export function exportRecap(
  recaps: Recaps,
  kit: Kit,
  format: RecapFormat,
  subject: Omit<RecapDrawing, 'pause'>,
) {
  if (format === 'poster')
    return recaps.exportPoster(subject.recap, (pause) =>
      disposing(createPen(kit, PORTRAIT, POSTER_SCALE), (pen) =>
        drawRecap(pen, layouts.poster, { ...subject, pause }).then(pen.png),
      ),
    );
  return recaps.exportVideo(subject.recap, (pause, addFrame) =>
    disposing(createPen(kit, VIDEO, 1), (pen) => {
      let pixels: Uint8Array | undefined;
      return drawFilm(pen, { ...subject, pause }, (moved) =>
        addFrame((pixels = moved || !pixels ? pen.rgba() : pixels)),
      );
    }),
  );
}
