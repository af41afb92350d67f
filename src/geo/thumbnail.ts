import { boundsOf, centreOf, lonSpan, wrapLon, type LatLon } from './coordinates';
import { latToY } from './mercator';

const BOX = 100;
const MAX_POINTS = 80;

/** An SVG path, centred in a 100 × 100 box. Its size doesn't grow with the length of the lines. */
export function thumbnailOf(lines: readonly (readonly LatLon[])[]): string {
  const points = lines.flat();
  const bounds = boundsOf(points);
  if (!bounds) return '';
  const [top, bottom] = [latToY(bounds.north), latToY(bounds.south)];
  const scale = BOX / (Math.max(lonSpan(bounds) / 360, bottom - top) || 1);
  const middleLon = centreOf(bounds).lon;
  const place = (offset: number) => Math.round((BOX / 2 + offset * scale) * 2) / 2;
  const every = Math.ceil(points.length / MAX_POINTS);

  return lines
    .map((line) => {
      const [start, ...rest] = line
        .filter((_, index) => index % every === 0 || index === line.length - 1)
        .map(
          ({ lat, lon }) =>
            `${place(wrapLon(lon - middleLon) / 360)} ${place(latToY(lat) - (top + bottom) / 2)}`,
        );
      return `M${start}L${rest.join(' ') || start}`;
    })
    .join('');
}
