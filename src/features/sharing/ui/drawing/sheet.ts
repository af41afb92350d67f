import { MILE_M } from '../../../../text/format';
import type { Units } from '../../../settings/settings';
import type { Look } from './looks';
import type { Box, Pen } from './pen';

/** Every picture is laid out 1,080 units wide. */
export const PORTRAIT = { width: 1080, height: 1350 };
export const MARGIN = 64;
export const RIGHT = PORTRAIT.width - MARGIN;
export const COLUMN = RIGHT - MARGIN;

export interface Style {
  look: Look;
  units: Units;
}

export interface Figure {
  label: string;
  /** Words in it, such as "km", are set smaller than its numbers. */
  value: string;
  highlighted?: boolean;
}

export const capitals = (color: string, size = 17) =>
  ({ font: 'TextStrong', size, color, tracking: 0.12 }) as const;

export function drawHeading(
  pen: Pen,
  look: Look,
  heading: { kicker: string; title: string; y: number; size: number; maxWidth: number },
) {
  const { kicker, title, y, size, maxWidth } = heading;
  pen.text(
    kicker.toUpperCase(),
    { x: MARGIN, y },
    capitals(look.highlight, Math.max(20, size * 0.18)),
  );
  pen.text(
    title,
    { x: MARGIN - size * 0.03, y: y + 18 + size * 0.52 },
    { font: 'RoundedHeavy', size, minSize: 44, maxWidth, color: look.text, tracking: -0.025 },
  );
}

/** A row of figures of equal width, each above its label. */
export function drawFigures(
  pen: Pen,
  look: Look,
  figures: readonly Figure[],
  y: number,
  size: number,
) {
  const pitch = COLUMN / figures.length;
  figures.forEach(({ label, value, highlighted }, index) => {
    const left = MARGIN + index * pitch;
    const color = highlighted ? look.highlight : look.text;
    let x = left;
    for (const part of value.split(' ')) {
      const share = /\d/.test(part) ? 1 : 0.46;
      // Lines are placed by their middle, so a smaller one drops to share the baseline.
      const at = { x, y: y + (1 - share) * size * 0.36 };
      x +=
        pen.text(part, at, { font: 'RoundedHeavy', size: size * share, color, tracking: -0.02 }) +
        size * 0.11;
    }
    const lettering = {
      ...capitals(look.secondary, 6 + size * 0.17),
      maxWidth: pitch,
      minSize: 12,
    };
    pen.text(label.toUpperCase(), { x: left, y: y + 14 + size * 0.58 }, lettering);
  });
}

/** The line under a map: what it shows on the left, and its scale on the right. */
export function drawCaption(
  pen: Pen,
  { look, units }: Style,
  map: { box: Box; unitsPerM: number },
  name: string,
  size = 24,
) {
  const { x, width } = map.box;
  const y = map.box.y + map.box.height + size * 0.9;
  pen.text(name, { x, y }, { font: 'Rounded', size, color: look.text, maxWidth: width - 230 });

  const roomM = 130 / map.unitsPerM;
  const measures = {
    km: roomM < 1000 ? (['m', 1] as const) : (['km', 1000] as const),
    mi: roomM < MILE_M ? (['ft', MILE_M / 5280] as const) : (['mi', MILE_M] as const),
  };
  const [unit, unitM] = measures[units];
  const decade = 10 ** Math.floor(Math.log10(roomM / unitM));
  const count = decade * ([5, 2].find((step) => step * decade * unitM <= roomM) ?? 1);
  const length = count * unitM * map.unitsPerM;
  const left = x + width - length;
  pen.box({ x: left, y: y - 1.5, width: length, height: 3 }, { color: look.secondary }, 1.5);
  pen.text(
    `${count} ${unit}`,
    { x: left - 12, y },
    { font: 'TextStrong', size: size * 0.64, color: look.secondary, align: 'right' },
  );
}

export function drawFooter(pen: Pen, look: Look, words: string, y: number, size = 20) {
  pen.box({ x: MARGIN, y: y - size * 1.7, width: COLUMN, height: 1.5 }, { color: look.rule });
  const brand = { font: 'Rounded', size, color: look.text, align: 'right' } as const;
  const used = pen.text('Walk Tracking Map', { x: RIGHT, y }, brand);
  pen.text(
    words,
    { x: MARGIN, y },
    {
      font: 'Text',
      size: size * 0.9,
      minSize: 15,
      color: look.secondary,
      maxWidth: COLUMN - used - 40,
    },
  );
}
