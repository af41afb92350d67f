import type { LatLon } from '../../geo/coordinates';
import { greatCircleM } from '../../geo/sphere';
import type { WalkStore } from '../walks/walkStore';
import { endsOf } from './trace';

const RECENT_WALKS = 20;
const LEAST_WALKS = 3;
const SAME_DOOR_M = 50;

/** Where recent walks keep starting or ending, such as home and work. */
export async function usualEnds(walks: WalkStore): Promise<LatLon[]> {
  const endsByWalk: LatLon[][] = [];
  for (const { id } of await walks.list({ limit: RECENT_WALKS })) {
    const lines = (await walks.route(id)).map(({ fixes }) => fixes);
    endsByWalk.push(endsOf(lines.filter((fixes) => fixes.length > 0)));
  }
  const walksAt = (place: LatLon) =>
    endsByWalk.filter((ends) => ends.some((end) => greatCircleM(end, place) <= SAME_DOOR_M));
  return endsByWalk.flat().filter((place) => walksAt(place).length >= LEAST_WALKS);
}
