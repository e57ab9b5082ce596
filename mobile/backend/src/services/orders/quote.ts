import {
  ERRORS,
  invalidField,
  isInsideArea,
  quoteTrip,
  Refusal,
  type Input,
  type Spot,
  type SpotInput,
} from '@quadhop/contract';
import { Campus, Place, SavedLocation, type User } from '../../models';

type Orderer = Pick<User, 'id' | 'campusId'>;

async function resolveSpot(
  userId: string,
  campusId: string,
  end: string,
  spot: SpotInput,
): Promise<Spot & { locationId: string | null }> {
  const given = { placeId: null, locationId: null, detail: spot.detail || null };

  const place = spot.placeId && (await Place.findOne({ where: { id: spot.placeId, campusId }, raw: true }));
  if (place) return { ...given, placeId: place.id, name: place.name, lat: place.lat, lng: place.lng };

  const saved =
    spot.locationId && (await SavedLocation.findOne({ where: { id: spot.locationId, userId }, raw: true }));
  if (saved) {
    return {
      ...given,
      locationId: saved.id,
      name: saved.building,
      detail: given.detail ?? saved.room,
      lat: saved.lat,
      lng: saved.lng,
    };
  }

  const { name, lat, lng } = spot;
  if (!name || lat === undefined || lng === undefined)
    throw invalidField(end, 'That place is no longer listed. Choose another');
  return { ...given, name, lat, lng };
}

/** Finds both ends on the orderer's campus, and prices the trip between them. */
export async function quote(orderer: Orderer, request: Input<'quote'>) {
  const campus = orderer.campusId ? await Campus.findByPk(orderer.campusId, { raw: true }) : null;
  if (!campus) throw new Refusal('campus_required');
  if (!campus.active) throw new Refusal('campus_closed');

  const pickup = await resolveSpot(orderer.id, campus.id, 'pickup', request.pickup);
  const dropoff = await resolveSpot(orderer.id, campus.id, 'dropoff', request.dropoff);
  const price = quoteTrip(campus, pickup, dropoff);
  if (!price) {
    throw new Refusal('outside_area', {
      fields: { [isInsideArea(campus, pickup) ? 'dropoff' : 'pickup']: ERRORS.outside_area[1] },
    });
  }
  return { campusId: campus.id, pickup, dropoff, ...price };
}
