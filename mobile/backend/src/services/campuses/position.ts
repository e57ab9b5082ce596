import {
  centerOf,
  distanceMeters,
  formatDistance,
  isInsideArea,
  Refusal,
  type DeliveryArea,
  type Point,
} from '@quadhop/contract';

export const SWAPPED = 'Latitude and longitude are swapped';

/** Says what is wrong with a point, or gives null. */
export type PositionCheck = (point: Point) => string | null;

const checkThat =
  (fits: (point: Point) => boolean, complaint: (point: Point) => string): PositionCheck =>
  (point) => {
    if (fits(point)) return null;
    return fits({ lat: point.lng, lng: point.lat }) ? SWAPPED : complaint(point);
  };

/** No college lies south of Tierra del Fuego or north of Svalbard. */
export const checkInhabited = checkThat(
  ({ lat, lng }) => lat > -56 && lat < 80 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0),
  ({ lat, lng }) => `No campus can lie at ${lat}, ${lng}`,
);

export function checkInside(area: DeliveryArea): PositionCheck {
  const checkArea = checkThat(
    (point) => isInsideArea(area, point),
    (point) =>
      `Outside the delivery area: ${formatDistance(distanceMeters(centerOf(area), point))} from the center, and the radius is ${area.radiusKm} km`,
  );
  return (point) => checkInhabited(point) ?? checkArea(point);
}

export function requirePosition(check: PositionCheck, point: Point): void {
  const message = check(point);
  if (message) throw new Refusal('invalid', { message });
}
