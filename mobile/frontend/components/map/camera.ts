import { distanceMeters, type Point } from '@quadhop/contract';
import type { MapCamera, MapSize } from '@/services/tileMap';

const METERS_PER_DEGREE = 111_195;
const CLOSEST = 0.25;
const FARTHEST = 80;
/** A fitted view never comes closer than this, so that a lone pin keeps its neighbors. */
const STREET_LEVEL = 1.2;
/** Room for a pin and its label at each edge. */
const MARGIN = { x: 64, y: 36 };

export interface ScreenPoint {
  x: number;
  y: number;
}

/** A campus is small enough to treat as flat. */
export function degreesPerPoint({ center, metersPerPoint }: MapCamera): Point {
  const lat = metersPerPoint / METERS_PER_DEGREE;
  return { lat, lng: lat / Math.cos((center.lat * Math.PI) / 180) };
}

export function toScreen(point: Point, camera: MapCamera, size: MapSize): ScreenPoint {
  const step = degreesPerPoint(camera);
  return {
    x: size.width / 2 + (point.lng - camera.center.lng) / step.lng,
    y: size.height / 2 - (point.lat - camera.center.lat) / step.lat,
  };
}

export function toPoint(spot: ScreenPoint, camera: MapCamera, size: MapSize): Point {
  return pan(camera, { x: size.width / 2 - spot.x, y: size.height / 2 - spot.y }).center;
}

/** The camera after the ground is dragged by `drag`. */
export function pan(camera: MapCamera, drag: ScreenPoint): MapCamera {
  const step = degreesPerPoint(camera);
  return {
    ...camera,
    center: { lat: camera.center.lat + drag.y * step.lat, lng: camera.center.lng - drag.x * step.lng },
  };
}

export function zoom(camera: MapCamera, factor: number): MapCamera {
  return { ...camera, metersPerPoint: Math.min(FARTHEST, Math.max(CLOSEST, camera.metersPerPoint / factor)) };
}

/** The closest view of one or more points. */
export function fit(points: readonly Point[], size: MapSize): MapCamera {
  const lats = points.map(({ lat }) => lat);
  const lngs = points.map(({ lng }) => lng);
  const middle = (values: number[]) => (Math.max(...values) + Math.min(...values)) / 2;
  const span = (values: number[]) => Math.max(...values) - Math.min(...values);
  const room = (length: number, margin: number) => Math.max(length - 2 * margin, margin);

  const center = { lat: middle(lats), lng: middle(lngs) };
  const perMeter = degreesPerPoint({ center, metersPerPoint: 1 });
  const across = span(lngs) / perMeter.lng / room(size.width, MARGIN.x);
  const down = span(lats) / perMeter.lat / room(size.height, MARGIN.y);
  return { center, metersPerPoint: Math.max(STREET_LEVEL, across, down) };
}

/** The center and the four fifths of the places nearest to it: a far-off farm shouldn't shrink the quad. */
export function heartOf(center: Point, places: readonly Point[]): Point[] {
  const byDistance = [...places].sort((a, b) => distanceMeters(center, a) - distanceMeters(center, b));
  return [center, ...byDistance.slice(0, Math.ceil(places.length * 0.8))];
}

export const isInView = ({ x, y }: ScreenPoint, size: MapSize) =>
  x >= 0 && y >= 0 && x <= size.width && y <= size.height;

export const gapBetween = (a: ScreenPoint, b: ScreenPoint) => Math.hypot(a.x - b.x, a.y - b.y);
