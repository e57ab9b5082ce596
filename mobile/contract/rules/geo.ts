export interface Point {
  lat: number;
  lng: number;
}

export interface DeliveryArea {
  centerLat: number;
  centerLng: number;
  radiusKm: number;
}

const EARTH_RADIUS_METERS = 6_371_008.8;
const radians = (degrees: number) => (degrees * Math.PI) / 180;

/** Great-circle distance, rounded to whole meters. */
export function distanceMeters(a: Point, b: Point): number {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return Math.round(2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine))));
}

export const centerOf = (area: DeliveryArea): Point => ({ lat: area.centerLat, lng: area.centerLng });

export const isInsideArea = (area: DeliveryArea, point: Point): boolean =>
  distanceMeters(centerOf(area), point) <= Math.round(area.radiusKm * 1000);

/** Moves a private pin onto a grid of about 100 m. */
export const blurPoint = ({ lat, lng }: Point): Point => ({
  lat: Math.round(lat * 1000) / 1000,
  lng: Math.round(lng * 1000) / 1000,
});

/** An exact distance from a known place would give a blurred pin away. */
export const blurDistance = (meters: number): number => Math.round(meters / 100) * 100;

export const formatDistance = (meters: number): string =>
  `${(Math.max(100, blurDistance(meters)) / 1000).toFixed(1)} km`;
