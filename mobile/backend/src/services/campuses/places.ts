import { distanceMeters, LIMITS, Refusal, type PlaceView } from '@quadhop/contract';
import { Place, RetiredPlace, type Campus } from '../../models';
import { checkInside, requirePosition } from './position';
import { nameKey } from './values';

export type PlaceFields = Pick<PlaceView, 'name' | 'lat' | 'lng'> & Partial<Pick<PlaceView, 'kind'>>;

export const placesOf = (campus: Campus): Promise<Place[]> =>
  Place.findAll({ where: { campusId: campus.id }, order: ['name', 'lat'] });

export function requireRoomFor(count: number): void {
  if (count > LIMITS.placesPerCampus) {
    throw new Refusal('limit_reached', {
      message: `A campus can have ${LIMITS.placesPerCampus} places, and this makes ${count}`,
    });
  }
}

/** The one place that an operator means, by id or name. */
export async function findPlace(campus: Campus, text: string): Promise<Place> {
  const places = await placesOf(campus);
  const exact = places.filter(({ id, name }) => [id, name.toLowerCase()].includes(text.trim().toLowerCase()));
  const matches = exact.length > 0 ? exact : places.filter(({ name }) => nameKey(name) === nameKey(text));
  if (!matches[0]) throw new Refusal('not_found', { message: `${campus.name} has no place “${text}”` });
  if (matches.length > 1) {
    const choices = matches.map(({ id, lat, lng }) => `\n  ${id}  ${lat}, ${lng}`).join('');
    throw new Refusal('invalid', {
      message: `${matches.length} places share that name. Give one’s id:${choices}`,
    });
  }
  return matches[0];
}

export async function addPlace(campus: Campus, fields: PlaceFields): Promise<Place> {
  requirePosition(checkInside(campus), fields);
  const places = await placesOf(campus);
  const twin = places.find(
    (place) => nameKey(place.name) === nameKey(fields.name) && distanceMeters(place, fields) === 0,
  );
  if (twin) throw new Refusal('invalid', { message: `That place is already listed, as ${twin.id}` });
  requireRoomFor(places.length + 1);
  return Place.create({ ...fields, campusId: campus.id, edited: true });
}

const retire = ({ campusId, name, lat, lng }: Place) => RetiredPlace.create({ campusId, name, lat, lng });

export async function editPlace(campus: Campus, place: Place, changes: Partial<PlaceFields>): Promise<void> {
  requirePosition(checkInside(campus), { lat: changes.lat ?? place.lat, lng: changes.lng ?? place.lng });
  await retire(place);
  await place.update({ ...changes, edited: true });
}

export async function removePlace(place: Place): Promise<void> {
  await retire(place);
  await place.destroy();
}
