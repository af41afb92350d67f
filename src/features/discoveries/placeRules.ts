import { getPathLength, isPointInPolygon } from 'geolib';
import { boundsOf, centreOf, type LatLon } from '../../geo/coordinates';
import { greatCircleM } from '../../geo/sphere';
import { createPacer } from '../../live/job';
import { COLLECT_M, nameKey, withoutDuplicates, type Category, type Place } from './place';
import { indexWays, type Line, type NearestOnWay } from './wayIndex';

/** A named feature of a map, before the rules decide whether it is a discovery, and where. */
export interface Candidate {
  id: string;
  name: string;
  category: Category;
  /** One point, lines, or closed rings. */
  shape: readonly Line[];
}

/** Half the collecting distance, which leaves the other half for GPS error. */
const BESIDE_WAY_M = COLLECT_M / 2;
/** A place further than this from every way can't be seen well from one, and is left out. */
const SNAP_M = 75;
const OUTLINE_SAMPLES = 48;
const SHORTEST_TRAIL_M = 500;
/** Pieces of one trail are often parted by a stretch of road. */
const TRAIL_GAP_M = 500;

const STREET_ENDING =
  /(stra(ss|ß)e|str\.|gasse|gass|platz|allee|ring|damm|straat|laan|gatan|gade|katu|tie|kuja)$/i;
const STREET_WORD =
  /(^|\s)(street|road|avenue|boulevard|drive|lane|sidewalk|rue|calle|avenida|rua|viale|piazza|ulica|улица)(\s|$)/i;
/** Mappers leave remarks in the name field, such as "destroyed!!". */
const REMARK = /!!|\?|^(fixme|unnamed|no ?name|unknown|private?)$/i;

function isWellNamed({ name, category }: Candidate) {
  if (!/[^\d\s!-/:-@]/.test(name) || REMARK.test(name)) return false;
  return category !== 'trail' || !(STREET_ENDING.test(name) || STREET_WORD.test(name));
}

function touch(a: Candidate, b: Candidate) {
  const ends = ({ shape }: Candidate) => shape.flatMap((line) => [line[0]!, line.at(-1)!]);
  const others = ends(b);
  return ends(a).some((end) => others.some((other) => greatCircleM(end, other) <= TRAIL_GAP_M));
}

/** Adds a piece to the trails of its name, joining all those that it links. */
function withPiece(trails: readonly Candidate[], piece: Candidate): Candidate[] {
  const linked = trails.filter((trail) => touch(trail, piece));
  const shape = [...linked, piece].flatMap((trail) => trail.shape);
  return [...trails.filter((trail) => !linked.includes(trail)), { ...(linked[0] ?? piece), shape }];
}

const lengthM = ({ shape }: Candidate) =>
  shape.reduce((sum, line) => sum + getPathLength([...line]), 0);

const byNearnessTo = (centre: LatLon, points: readonly LatLon[]) =>
  points
    .map((point) => ({ point, distanceM: greatCircleM(centre, point) }))
    .sort((a, b) => a.distanceM - b.distanceM)
    .map(({ point }) => point);

/** The point nearest the middle of a place that a walker can get to. */
function meetingPoint({ shape, category }: Candidate, nearestOnWay: NearestOnWay): LatLon | null {
  const centre = centreOf(boundsOf(shape.flat())!);
  const outline = byNearnessTo(centre, shape.flat());
  if (category === 'trail') return outline[0]!;

  const isPoint = outline.length === 1;
  const onWay = nearestOnWay(centre, Math.max(SNAP_M, greatCircleM(centre, outline.at(-1)!)));
  const holds = (point: LatLon) =>
    isPoint || shape.some((ring) => isPointInPolygon(point, [...ring]));
  if (onWay && greatCircleM(centre, onWay) <= BESIDE_WAY_M && holds(centre)) return centre;
  if (onWay && holds(onWay)) return onWay;

  const step = Math.ceil(outline.length / OUTLINE_SAMPLES);
  for (const radiusM of [BESIDE_WAY_M, SNAP_M]) {
    for (let index = 0; index < outline.length; index += step) {
      const atEdge = nearestOnWay(outline[index]!, radiusM);
      if (atEdge) return atEdge;
    }
  }
  return null;
}

/** The rules that bundled and downloaded places share. `ways` is everything that can be walked. */
export async function reachablePlaces(
  candidates: readonly Candidate[],
  ways: readonly Line[],
): Promise<Place[]> {
  const pace = createPacer();
  const others: Candidate[] = [];
  const trailsByName = new Map<string, Candidate[]>();
  for (const candidate of candidates) {
    if (!candidate.shape[0]?.length || !isWellNamed(candidate)) continue;
    const key = nameKey(candidate.name);
    if (candidate.category !== 'trail') others.push(candidate);
    else trailsByName.set(key, withPiece(trailsByName.get(key) ?? [], candidate));
    await pace();
  }
  const trails = [...trailsByName.values()].flat();

  const nearestOnWay = indexWays(ways);
  const places: Place[] = [];
  for (const candidate of [...others, ...trails]) {
    await pace();
    const { id, name, category } = candidate;
    if (category === 'trail' && lengthM(candidate) < SHORTEST_TRAIL_M) continue;
    const point = meetingPoint(candidate, nearestOnWay);
    if (!point) continue;
    const [lat, lon] = [Number(point.lat.toFixed(5)), Number(point.lon.toFixed(5))];
    places.push({ id, name: name.trim(), category, lat, lon });
  }
  return withoutDuplicates(places);
}
