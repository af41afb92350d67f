/** One SVG path of an illustration. It is a stroke if it has a width, and otherwise a fill. */
export interface Layer {
  d: string;
  color: string;
  width?: number;
  dash?: string;
  opacity?: number;
  transform?: string;
}

export const fill = (d: string, color: string, more?: Partial<Layer>): Layer => ({
  d,
  color,
  ...more,
});
export const line = (d: string, color: string, width: number, more?: Partial<Layer>) =>
  fill(d, color, { width, ...more });

export const oval = (x: number, y: number, rx: number, ry = rx) =>
  `M${x - rx} ${y}A${rx} ${ry} 0 1 1 ${x + rx} ${y}A${rx} ${ry} 0 1 1 ${x - rx} ${y}Z`;
export const block = (x: number, y: number, w: number, h: number) => `M${x} ${y}h${w}v${h}h${-w}Z`;
export const peak = (x: number, y: number, w: number, h: number) =>
  `M${x} ${y}l${w / 2} ${h}h${-w}Z`;
export const pine = (x: number, y: number, h: number) =>
  peak(x, y - h, h * 0.44, h * 0.55) + peak(x, y - h * 0.72, h * 0.62, h * 0.72);
export const twinkle = (x: number, y: number, r: number) =>
  `M${x} ${y - r}Q${x} ${y} ${x + r} ${y}Q${x} ${y} ${x} ${y + r}Q${x} ${y} ${x - r} ${y}Q${x} ${y} ${x} ${y - r}Z`;

/** The point at a bearing, clockwise from the top. */
export function polar(x: number, y: number, radius: number, bearingDeg: number): [number, number] {
  const angle = (bearingDeg * Math.PI) / 180;
  const rounded = (value: number) => Math.round(value * 100) / 100;
  return [rounded(x + radius * Math.sin(angle)), rounded(y - radius * Math.cos(angle))];
}

/** Joins a path drawn at each of so many bearings around a circle. */
export const allRound = (count: number, draw: (bearingDeg: number) => string) =>
  Array.from({ length: count }, (_, index) => draw((index * 360) / count)).join('');
