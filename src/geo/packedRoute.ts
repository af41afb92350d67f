import { PbfReader, PbfWriter } from 'pbf';
import type { Fix, Route, RouteSource, Segment } from './route';

const FORMAT = 1;
const SOURCES: readonly RouteSource[] = ['phone', 'watch', 'health', 'file'];
const UNITS_PER_DEGREE = 1e6;
const UNITS_PER_ALTITUDE_M = 10;
const MAX_METRES = 100_000;

const isUsable = ({ t, lat, lon, accuracyM }: Fix) =>
  Number.isFinite(t) && Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (accuracyM ?? 0) >= 0;

// Adding zero turns -0, which packing can't keep, into 0.
const roundTo = (value: number, units: number) => Math.round(value * units) / units + 0;

/** Fixes as they are stored: real positions, in order, and rounded so that packing loses nothing. */
export function storedFixes(fixes: readonly Fix[]): Fix[] {
  return fixes
    .filter(isUsable)
    .map(({ t, lat, lon, accuracyM, altitudeM }) => ({
      t: Math.round(t),
      lat: roundTo(lat, UNITS_PER_DEGREE),
      lon: roundTo(lon, UNITS_PER_DEGREE),
      accuracyM: accuracyM === null ? null : Math.min(MAX_METRES, Math.ceil(accuracyM) + 0),
      altitudeM:
        altitudeM !== null && Math.abs(altitudeM) <= MAX_METRES
          ? roundTo(altitudeM, UNITS_PER_ALTITUDE_M)
          : null,
    }))
    .sort((a, b) => a.t - b.t);
}

export function storedRoute(route: Route): Route {
  return route
    .map(({ source, startedAt, endedAt, fixes }) => ({
      source,
      startedAt: Math.round(startedAt),
      endedAt: Math.round(Math.max(startedAt, endedAt)),
      fixes: storedFixes(fixes),
    }))
    .sort((a, b) => a.startedAt - b.startedAt);
}

function writeSegment(out: PbfWriter, { source, startedAt, endedAt, fixes }: Segment) {
  out.writeVarint(SOURCES.indexOf(source));
  out.writeSVarint(startedAt);
  out.writeVarint(endedAt - startedAt);
  out.writeVarint(fixes.length);
  let [t, intervalMs, lat, lon, altitude] = [startedAt, 0, 0, 0, 0];
  for (const fix of fixes) {
    const nextLat = Math.round(fix.lat * UNITS_PER_DEGREE);
    const nextLon = Math.round(fix.lon * UNITS_PER_DEGREE);
    // Fixes come at a steady rate, so the interval's change is smaller than the interval.
    out.writeSVarint(fix.t - t - intervalMs);
    out.writeSVarint(nextLat - lat);
    out.writeSVarint(nextLon - lon);
    out.writeVarint(((fix.accuracyM ?? -1) + 1) * 2 + (fix.altitudeM === null ? 0 : 1));
    if (fix.altitudeM !== null) {
      const nextAltitude = Math.round(fix.altitudeM * UNITS_PER_ALTITUDE_M);
      out.writeSVarint(nextAltitude - altitude);
      altitude = nextAltitude;
    }
    intervalMs = fix.t - t;
    t = fix.t;
    lat = nextLat;
    lon = nextLon;
  }
}

function readSegment(input: PbfReader): Segment {
  const source = SOURCES[input.readVarint()];
  const startedAt = input.readSVarint();
  const endedAt = startedAt + input.readVarint();
  const count = input.readVarint();
  if (!source || !(count <= input.length - input.pos)) throw new Error('The route is damaged.');
  const fixes: Fix[] = [];
  let [t, intervalMs, lat, lon, altitude] = [startedAt, 0, 0, 0, 0];
  while (fixes.length < count) {
    intervalMs += input.readSVarint();
    t += intervalMs;
    lat += input.readSVarint();
    lon += input.readSVarint();
    const quality = input.readVarint();
    if (quality & 1) altitude += input.readSVarint();
    fixes.push({
      t,
      lat: lat / UNITS_PER_DEGREE,
      lon: lon / UNITS_PER_DEGREE,
      accuracyM: quality < 2 ? null : (quality >> 1) - 1,
      altitudeM: quality & 1 ? altitude / UNITS_PER_ALTITUDE_M : null,
    });
  }
  return { source, startedAt, endedAt, fixes };
}

/** Takes the result of `storedRoute`. docs/data-formats.md describes the bytes. */
export function packRoute(route: Route): Uint8Array {
  const out = new PbfWriter();
  out.writeVarint(FORMAT);
  out.writeVarint(route.length);
  for (const segment of route) writeSegment(out, segment);
  // The writer's result is a view of a larger buffer.
  return out.finish().slice();
}

export function unpackRoute(bytes: Uint8Array): Route {
  const input = new PbfReader(bytes);
  if (input.readVarint() !== FORMAT) throw new Error('A newer version of the app saved the route.');
  const route: Route = [];
  for (let left = input.readVarint(); left > 0; left--) route.push(readSegment(input));
  if (input.pos !== input.length) throw new Error('The route is damaged.');
  return route;
}
