import { isRoomNumber, Spot, type LocationView, type PlaceView } from '@quadhop/contract';
import { z } from 'zod';
import { i18n } from '@/locales';

/** One end of a trip. Its name and pin are copied in, so it outlives the place or location that it names. */
export const chosenSpotSchema = Spot.extend({ locationId: z.string().nullable() });
export type ChosenSpot = z.infer<typeof chosenSpotSchema>;

export const spotAtPlace = ({ id, name, lat, lng }: PlaceView): ChosenSpot => ({
  placeId: id,
  locationId: null,
  name,
  detail: null,
  lat,
  lng,
});

export const spotAtLocation = ({ id, building, room, lat, lng }: LocationView): ChosenSpot => ({
  placeId: null,
  locationId: id,
  name: building,
  detail: room || null,
  lat,
  lng,
});

export const isSameSpot = (a: Omit<Spot, 'placeId'>, b: Omit<Spot, 'placeId'>): boolean =>
  a.name === b.name && a.detail === b.detail && a.lat === b.lat && a.lng === b.lng;

/** "Maple Hall, room 214" or "Main Library, 2nd floor" */
export function spotLabel({ name, detail }: { name: string; detail?: string | null }): string {
  if (!detail) return name;
  return i18n.t(isRoomNumber(detail) ? 'request:spot.withRoom' : 'request:spot.withDetail', {
    name,
    detail,
  });
}
