import type { CellId, Mask, Masks } from './cell';
import { cellOfPatch, maskToWrite, type WritableMasks } from './masks';
import { SAMPLE_M, type Sample } from './samples';
import { CLEAR_RADIUS_M, clearCircle } from './uncover';

/** How far to each side of a route the rule looks. */
export const PROBE_REACH_M = 30;
const PROBE_STEP_M = 10;
const OPEN_SAMPLES = 15 / SAMPLE_M;
const OWN_LINE_LAG_SAMPLES = 40 / SAMPLE_M;
const LEAST_CREDIT_M = 30;

export interface NewGround {
  newGroundM: number;
  newCells: number;
}

type MaskOf = (cell: CellId) => Mask | undefined;

function isClear(maskOf: MaskOf, x: number, y: number): boolean {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const mask = maskOf(cellOfPatch(column, row));
  return mask !== undefined && (mask[row & 31]! & (1 << column)) !== 0;
}

/** Measures a walk's new ground sample by sample, against what was cleared before it. */
export function createNewGroundMeter(clearedBefore: MaskOf) {
  const ownLine: WritableMasks = new Map();
  const ownLineIn: MaskOf = (cell) => ownLine.get(cell);
  const recent: Sample[] = [];
  const cells = new Set<CellId>();
  let countedM = 0;

  // The current run of fogged samples. Its cells wait until it has proved to be in the open.
  let waiting: CellId[] = [];
  let openInARow = 0;

  function isOpen({ x, y, patchM, headingX, headingY }: Sample) {
    for (let asideM = PROBE_STEP_M; asideM <= PROBE_REACH_M; asideM += PROBE_STEP_M) {
      const dx = (headingY * asideM) / patchM;
      const dy = (-headingX * asideM) / patchM;
      if (isClear(clearedBefore, x + dx, y + dy) || isClear(clearedBefore, x - dx, y - dy))
        return false;
    }
    return true;
  }

  return {
    add(sample: Sample, startsLine: boolean) {
      if (recent.push(sample) > OWN_LINE_LAG_SAMPLES + 1)
        clearCircle(ownLine, recent.shift()!, CLEAR_RADIUS_M);

      const { x, y } = sample;
      const known = isClear(clearedBefore, x, y);
      if (known || startsLine) {
        waiting = [];
        openInARow = 0;
      }
      if (known) return;

      if (!isClear(ownLineIn, x, y)) waiting.push(cellOfPatch(Math.floor(x), Math.floor(y)));
      if (openInARow < OPEN_SAMPLES) openInARow = isOpen(sample) ? openInARow + 1 : 0;
      if (openInARow < OPEN_SAMPLES) return;
      countedM += waiting.length * SAMPLE_M;
      for (const cell of waiting) cells.add(cell);
      waiting = [];
    },

    totals: (): NewGround =>
      countedM < LEAST_CREDIT_M
        ? { newGroundM: 0, newCells: 0 }
        : { newGroundM: countedM, newCells: cells.size },
  };
}

export function measureNewGround(stretches: readonly Sample[][], clearedBefore: Masks): NewGround {
  const meter = createNewGroundMeter((cell) => clearedBefore.get(cell));
  for (const samples of stretches) samples.forEach((sample, i) => meter.add(sample, i === 0));
  return meter.totals();
}

/** The patches in which the samples themselves lie. */
export function trailOf(stretches: readonly Sample[][]): Masks {
  const trail: WritableMasks = new Map();
  for (const samples of stretches) {
    for (const sample of samples) {
      const x = Math.floor(sample.x);
      const y = Math.floor(sample.y);
      maskToWrite(trail, cellOfPatch(x, y))[y & 31]! |= 1 << x;
    }
  }
  return trail;
}
