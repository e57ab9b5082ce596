import fc from 'fast-check';
import { expect, test } from 'vitest';
import { blurPoint, distanceMeters, isInsideArea } from './geo';
import { quoteTrip } from './price';

const degrees = (most) => fc.integer({ min: -most * 1e6, max: most * 1e6 }).map((micro) => micro / 1e6);
const points = fc.record({ lat: degrees(80), lng: degrees(180) });
const bearings = degrees(180);

/** Where a walk along a great circle ends, by the direct formula, which shares nothing with the haversine. */
function walk(from, bearing, meters) {
  const { sin, cos, asin, atan2, PI } = Math;
  const [lat, heading, arc] = [(from.lat * PI) / 180, (bearing * PI) / 180, meters / 6_371_008.8];
  const toLat = asin(sin(lat) * cos(arc) + cos(lat) * sin(arc) * cos(heading));
  const east = atan2(sin(heading) * sin(arc) * cos(lat), cos(arc) - sin(lat) * sin(toLat));
  return { lat: (toLat * 180) / PI, lng: ((from.lng + (east * 180) / PI + 540) % 360) - 180 };
}

test('a walk in any direction, anywhere, measures its own length both ways', () => {
  fc.assert(
    fc.property(points, bearings, fc.nat(20_000), (from, bearing, meters) => {
      const to = walk(from, bearing, meters);
      expect([distanceMeters(from, to), distanceMeters(to, from)]).toEqual([meters, meters]);
    }),
  );
});

test('the boundary is inside, and a trip with either end a meter beyond it has no price', () => {
  fc.assert(
    fc.property(points, bearings, fc.integer({ min: 100, max: 10_000 }), (center, bearing, radius) => {
      const area = { centerLat: center.lat, centerLng: center.lng, radiusKm: radius / 1000 };
      const beyond = walk(center, bearing, radius + 1);
      expect(isInsideArea(area, walk(center, bearing, radius))).toBe(true);
      expect([quoteTrip(area, center, beyond), quoteTrip(area, beyond, center)]).toEqual([null, null]);
    }),
  );
});

test('a rounded pin stays within 80 m, and every door within 9 m of it gives the same one', () => {
  fc.assert(
    fc.property(points, bearings, fc.nat(9), (door, bearing, meters) => {
      const pin = blurPoint(door);
      expect(distanceMeters(door, pin)).toBeLessThanOrEqual(80);
      expect(distanceMeters(blurPoint(walk(pin, bearing, meters)), pin)).toBe(0);
    }),
  );
});
