import { inflateSync, strFromU8 } from 'fflate';
import Flatbush from 'flatbush';
import type { LatLon } from '../geo/coordinates';
import { boxAround } from '../geo/sphere';
import { createMemo } from '../live/memo';
import type { FileSource } from '../services/files';

export const POINT_FILE_VERSION = 1;
const HEADER_BYTES = 16;
const CACHED_PAGES = 64;

export interface PointFile<Item, About> {
  /** Everything that reaches to within the radius, among others that lie further off. */
  around(point: LatLon, radiusM: number): Promise<Item[]>;
  about(): Promise<About>;
}

async function readDirectory(file: FileSource) {
  let position = 0;
  // A copy, because typed arrays need an aligned buffer of their own.
  async function next(length: number) {
    const bytes = new Uint8Array(await file.read(position, length));
    position += length;
    return bytes;
  }
  const [version, pageCount = 0, treeBytes = 0, aboutBytes = 0] = new Uint32Array(
    (await next(HEADER_BYTES)).buffer,
  );
  if (version !== POINT_FILE_VERSION) throw new Error(`The bundled ${file.name} is damaged.`);
  const offsets = new Uint32Array((await next(4 * (pageCount + 1))).buffer);
  const tree = Flatbush.from((await next(treeBytes)).buffer);
  const about = strFromU8(await next(aboutBytes));
  const readPage = (page: number) =>
    file.read(position + offsets[page]!, offsets[page + 1]! - offsets[page]!);
  return { tree, about, readPage };
}

/**
 * Reads a bundled file of points on the globe: an R-tree over small deflated pages of neighbouring
 * rows. Nothing is read before the first look-up, and each look-up unpacks only the pages it meets.
 */
export function openPointFile<Row, Item, About>(
  open: () => Promise<FileSource>,
  itemOf: (row: Row) => Item,
): PointFile<Item, About> {
  const once = createMemo<void, Awaited<ReturnType<typeof readDirectory>>>(1);
  const directory = () => once(undefined, async () => readDirectory(await open()));
  const pages = createMemo<number, Item[]>(CACHED_PAGES);

  return {
    async around(point, radiusM) {
      const { tree, readPage } = await directory();
      const [west, south, east, north] = boxAround(point, radiusM);
      const met = new Set(
        [-360, 0, 360].flatMap((turn) => tree.search(west + turn, south, east + turn, north)),
      );
      const unpack = async (page: number) =>
        (JSON.parse(strFromU8(inflateSync(await readPage(page)))) as Row[]).map(itemOf);
      return (await Promise.all([...met].map((page) => pages(page, () => unpack(page))))).flat();
    },
    about: async () => JSON.parse((await directory()).about) as About,
  };
}
