import { fromByteArray, toByteArray } from 'base64-js';
import {
  CELL_ZOOM,
  cellId,
  cellX,
  cellY,
  type CellId,
  type Mask,
  type Masks,
} from '../../geo/cell';
import { packMask, unpackMask } from '../../geo/maskCodec';
import { isEmpty, type WritableMasks } from '../../geo/masks';
import type { Shelf } from '../../geo/pyramid';
import type { KeyValueStore } from '../../services/keyValueStore';

/** A new layout of the pages takes a new key here, which has them rebuilt. */
const STAMP_KEY = 'stamp.1';

/** 8 × 8 tiles of one zoom, stored as their packed masks in base64, with commas between. */
interface Page {
  key: string;
  /** Null for a tile that has changed since it was last packed. */
  texts: (string | null)[];
  masks: (Mask | undefined)[];
}

const slotOf = (tile: CellId) => (cellY(tile) & 7) * 8 + (cellX(tile) & 7);

function maskIn({ texts, masks }: Page, slot: number) {
  const text = texts[slot];
  return masks[slot] ?? (text ? unpackMask(toByteArray(text)) : undefined);
}

/**
 * The merged fog at every zoom, in MMKV, so that the first frame needs no database. A tile is read
 * when it is first drawn, so neither start-up nor zooming out costs more as the history grows.
 */
export function createCellCache(store: KeyValueStore) {
  const noPages = () => Array.from({ length: CELL_ZOOM + 1 }, () => new Map<number, Page>());
  const unsaved = new Set<Page>();
  let pages = noPages();
  // The stamp is taken away for the length of each save, so pages without one may be half written.
  let storeIsStale = store.getString(STAMP_KEY) === undefined;

  function pageAt(zoom: number, x: number, y: number): Page {
    const id = (y << (CELL_ZOOM - 3)) | x;
    let page = pages[zoom]!.get(id);
    if (!page) {
      const key = `${zoom}/${x}/${y}`;
      const text = storeIsStale ? undefined : store.getString(key);
      pages[zoom]!.set(id, (page = { key, texts: text?.split(',') ?? [], masks: [] }));
    }
    return page;
  }

  const pageOf = (zoom: number, tile: CellId) => pageAt(zoom, cellX(tile) >> 3, cellY(tile) >> 3);

  function write({ key, texts, masks }: Page) {
    texts.forEach((text, slot) => (texts[slot] = text ?? fromByteArray(packMask(masks[slot]!))));
    if (texts.some(Boolean)) store.set(key, texts.join());
    else store.remove(key);
  }

  const shelf: Shelf = {
    get(zoom, tile) {
      const page = pageOf(zoom, tile);
      const slot = slotOf(tile);
      const mask = maskIn(page, slot);
      return mask && (page.masks[slot] = mask);
    },
    set(zoom, tile, mask) {
      const page = pageOf(zoom, tile);
      const fogged = isEmpty(mask);
      page.masks[slotOf(tile)] = fogged ? undefined : mask;
      page.texts[slotOf(tile)] = fogged ? '' : null;
      unsaved.add(page);
    },
  };

  return {
    shelf,
    stamp: () => store.getString(STAMP_KEY),

    allCells(): Masks {
      const keys = [...unsaved]
        .map((page) => page.key)
        .concat(storeIsStale ? [] : store.getAllKeys());
      const cells: WritableMasks = new Map();
      for (const key of new Set(keys)) {
        const [zoom, x = 0, y = 0] = key.split('/').map(Number);
        if (zoom !== CELL_ZOOM) continue;
        const page = pageAt(zoom, x, y);
        for (let slot = 0; slot < page.texts.length; slot++) {
          const mask = maskIn(page, slot);
          if (mask) cells.set(cellId(x * 8 + (slot & 7), y * 8 + (slot >> 3)), mask);
        }
      }
      return cells;
    },

    /** Starts again from all fog. The store follows at the next save. */
    empty() {
      pages = noPages();
      unsaved.clear();
      storeIsStale = true;
    },

    /**
     * Writes the pages that changed, and the stamp if they are now complete. After a failure the fog
     * in memory is still right: the next save tries again, and failing that the next launch rebuilds.
     */
    save(stamp: string | null) {
      try {
        if (storeIsStale) store.clearAll();
        storeIsStale = false;
        store.remove(STAMP_KEY);
        for (const page of unsaved) {
          write(page);
          unsaved.delete(page);
        }
        if (stamp !== null) store.set(STAMP_KEY, stamp);
      } catch (error) {
        console.warn('The fog could not be cached.', error);
      }
    },
  };
}
