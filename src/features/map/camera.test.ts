import fc from 'fast-check';
import { expect, test } from 'vitest';
import { boundsOf, wrapLon } from '../../geo/coordinates';
import { latToY, viewportOf } from '../../geo/mercator';
import { cameraFor } from './camera';

const frame = { width: 320, height: 568, top: 60, bottom: 240 };

test('a fitted route lies clear of the controls, anywhere on Earth', () => {
  const span = fc.double({ min: 0, max: 0.5, noNaN: true });
  const lons = fc.oneof(fc.constant(179.9), fc.integer({ min: -180, max: 179 }));
  fc.assert(
    fc.property(fc.integer({ min: -80, max: 80 }), lons, span, span, (lat, lon, up, across) => {
      const corners = [
        { lat, lon },
        { lat: lat + up, lon: wrapLon(lon + across) },
      ];
      const { bounds } = viewportOf(cameraFor(boundsOf(corners)!, frame), frame);
      for (const corner of corners) {
        const x =
          (wrapLon(corner.lon - bounds.west) / wrapLon(bounds.east - bounds.west)) * frame.width;
        const y =
          ((latToY(corner.lat) - latToY(bounds.north)) /
            (latToY(bounds.south) - latToY(bounds.north))) *
          frame.height;
        expect(x).toBeGreaterThan(0);
        expect(x).toBeLessThan(frame.width);
        expect(y).toBeGreaterThan(frame.top);
        expect(y).toBeLessThan(frame.height - frame.bottom);
      }
    }),
    { seed: 1 },
  );
});
