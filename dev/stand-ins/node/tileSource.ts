import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { tileSourceStandIn, type TileReader } from '../tileSource';
import type { World } from '../world';

const DEMO_TOWN = join(__dirname, '../../browser/public/data/tiles');

export const tilesInFolder =
  (folder: string): TileReader =>
  async (x, y) => {
    const path = join(folder, `14/${x}/${y}.pbf`);
    return existsSync(path) ? new Uint8Array(readFileSync(path)) : null;
  };

export const nodeTileSource = (world: World) => tileSourceStandIn(world, tilesInFolder(DEMO_TOWN));
