import type { PlaceKind } from '@quadhop/contract';
import { Campus, Place } from '../../mobile/backend/src/models';

/** A made-up college, so that trying things out touches no real one. */
export const demoCampus = {
  name: 'Alder Hill University',
  aliases: ['AHU', 'Demo'],
  city: 'Alder Hill',
  state: 'PA',
  domains: ['alderhill.example'],
  size: 4,
  centerLat: 41.2,
  centerLng: -77.2,
  timeZone: 'America/New_York',
  active: true,
};

/** Offsets from the center are in thousandths of a degree, each about 100 m. */
const at = (kind: PlaceKind, north: number, east: number) => ({
  kind,
  lat: demoCampus.centerLat + north / 1000,
  lng: demoCampus.centerLng + east / 1000,
});

export const demoPlaces = {
  'North Commons': at('dining_hall', 5.2, -1.4),
  'Orchard Dining Hall': at('dining_hall', -4.1, -3.2),
  'The Refectory': at('dining_hall', 0.6, 4.8),
  'Noodle Lab': at('restaurant', -7.4, 8.9),
  'Two Forks Pizza': at('restaurant', -8.8, 6.1),
  'El Patio Taqueria': at('restaurant', 3.1, 12.4),
  'Night Owl Coffee': at('restaurant', -2.2, 9.5),
  'Union Grill Kiosk': at('kiosk', 1.4, -2.1),
  'Library Café Kiosk': at('kiosk', -1.5, 1.1),
  'Central Mail Room': at('mail_room', 2.6, 2.4),
  'West Package Center': at('mail_room', -0.8, -11.3),
  'Birch Hall': at('other', 7.9, -5.2),
  'Hawthorn Hall': at('other', 8.6, 2.7),
  'Juniper Hall': at('other', -6.9, -7.8),
  'Linden Towers': at('other', 3.4, -12.6),
  'Sycamore Apartments': at('other', -11.2, 0.4),
  'Main Library': at('other', -2.4, 2.9),
  'Student Union': at('other', 0.4, -4.4),
  'Campus Bookstore': at('other', -4.9, 4.2),
  'Engineering Building': at('other', 5.1, 7.3),
  'Science Center': at('other', 3.6, -6.9),
  'Recreation Center': at('other', 11.4, -1.2),
  'Arts Pavilion': at('other', -3.6, -9.1),
  'Health Center': at('other', -7.2, -1.5),
};

export type DemoPlace = keyof typeof demoPlaces;

export async function createDemoCampus(): Promise<string> {
  const { id: campusId } = await Campus.create(demoCampus);
  await Place.bulkCreate(Object.entries(demoPlaces).map(([name, place]) => ({ campusId, name, ...place })));
  return campusId;
}
