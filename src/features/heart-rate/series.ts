import { PbfReader, PbfWriter } from 'pbf';
import type { HeartRateSample } from '../../services/healthStore';

const FORMAT = 1;

/** Sensors and files write 0 or 255 where they have no reading. */
const isPulse = (bpm: number) => bpm >= 25 && bpm <= 250;

/** Whole numbers in order of time. Of two samples with the same time, the later one is kept. */
export function tidySeries(samples: readonly HeartRateSample[]): HeartRateSample[] {
  return samples
    .filter(({ t, bpm }) => Number.isFinite(t) && isPulse(bpm))
    .map(({ t, bpm }) => ({ t: Math.round(t), bpm: Math.round(bpm) }))
    .sort((a, b) => a.t - b.t)
    .filter((sample, index, sorted) => sample.t !== sorted[index + 1]?.t);
}

/** Stores how the interval and the pulse changed, so a steady sensor takes two bytes a sample. */
export function packSeries(series: readonly HeartRateSample[]): Uint8Array {
  const writer = new PbfWriter();
  writer.writeVarint(FORMAT);
  let [t, intervalMs, bpm] = [0, 0, 0];
  for (const sample of series) {
    writer.writeSVarint(sample.t - t - intervalMs);
    writer.writeSVarint(sample.bpm - bpm);
    intervalMs = sample.t - t;
    ({ t, bpm } = sample);
  }
  return writer.finish().slice();
}

export function unpackSeries(bytes: Uint8Array): HeartRateSample[] {
  const reader = new PbfReader(bytes);
  if (reader.readVarint() !== FORMAT)
    throw new Error('A newer version of the app saved this heart rate.');
  const series: HeartRateSample[] = [];
  let [t, intervalMs, bpm] = [0, 0, 0];
  while (reader.pos < reader.length) {
    intervalMs += reader.readSVarint();
    t += intervalMs;
    bpm += reader.readSVarint();
    series.push({ t, bpm });
  }
  return series;
}
