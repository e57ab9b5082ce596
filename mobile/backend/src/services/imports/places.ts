import { distanceMeters, parseOrRefuse } from '@quadhop/contract';
import { Place, RetiredPlace, type Campus } from '../../models';
import { requireRoomFor, type PlaceFields } from '../campuses/places';
import { checkInside } from '../campuses/position';
import { latitude, longitude, nameKey, placeKind, placeName } from '../campuses/values';
import { compare, type ImportPlan } from './plan';
import { POSITION_HEADINGS, readRows } from './rows';

type Stored = PlaceFields & { id: string; edited: boolean; listed: boolean };

export const readPlaces = (bytes: Buffer, campus: Parameters<typeof checkInside>[0]) =>
  readRows(bytes, {
    headings: {
      name: ['name', 'placename', 'buildingname', 'bldgname', 'place', 'building'],
      kind: ['kind', 'type', 'category'],
      ...POSITION_HEADINGS,
    },
    required: ['name', 'lat', 'lng'],
    parse: (values): PlaceFields => ({
      name: parseOrRefuse(placeName, values.name),
      lat: parseOrRefuse(latitude, values.lat),
      lng: parseOrRefuse(longitude, values.lng),
      kind: values.kind ? parseOrRefuse(placeKind, values.kind) : undefined,
    }),
    checkPosition: checkInside(campus),
    identify: ({ name, lat, lng }) => [nameKey(name), lat, lng].join(),
  });

export async function planPlaceImport(campus: Campus, bytes: Buffer): Promise<ImportPlan> {
  const { rows, problems } = readPlaces(bytes, campus);
  const ofCampus = { where: { campusId: campus.id }, raw: true };
  const [places, retired] = await Promise.all([Place.findAll(ofCampus), RetiredPlace.findAll(ofCampus)]);
  const stored: Stored[] = [
    ...places.map((place) => ({ ...place, listed: true })),
    ...retired.map((place) => ({ ...place, listed: false, edited: true })),
  ];

  const { fresh, updates, summary } = compare<PlaceFields, Stored>(rows, stored, {
    keysOf: ({ name }) => [nameKey(name)],
    gap: distanceMeters,
    // A spreadsheet drops the last digits of a coordinate, which moves nothing.
    wanted: (row, place) => ({
      ...row,
      listed: true,
      ...(distanceMeters(row, place) === 0 && { lat: undefined, lng: undefined }),
    }),
  });
  requireRoomFor(places.length + fresh.length);

  return {
    ...summary,
    problems,
    notes: [],
    async apply() {
      await Place.bulkCreate(
        fresh.map((row) => ({ ...row, kind: row.kind ?? 'other', campusId: campus.id })),
        { returning: false },
      );
      for (const { item, changes } of updates)
        await Place.update(changes, { where: { id: item.id, edited: false } });
    },
  };
}
