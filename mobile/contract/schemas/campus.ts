import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import { field } from './fields';

/** A row of the college directory. */
export const College = z.object({
  id: field.id,
  name: z.string(),
  aliases: z.array(z.string()),
  city: z.string(),
  state: z.string(),
  /** The main email domain first. */
  domains: z.array(z.string()),
  /** Enrolment class, 1 (small) to 5 (large); 0 if unknown. */
  size: z.int(),
  active: z.boolean(),
});
export type College = z.infer<typeof College>;

export const CampusView = College.extend({
  emailDomain: z.string(),
  centerLat: z.number(),
  centerLng: z.number(),
  radiusKm: z.number(),
  timeZone: z.string(),
});
export type CampusView = z.infer<typeof CampusView>;

export const PLACE_KINDS = ['dining_hall', 'restaurant', 'kiosk', 'mail_room', 'other'] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

export const PlaceView = z.object({
  id: field.id,
  campusId: field.id,
  name: z.string(),
  kind: z.enum(PLACE_KINDS),
  lat: z.number(),
  lng: z.number(),
});
export type PlaceView = z.infer<typeof PlaceView>;

export const LocationInput = z.object({
  label: field.line(LIMITS.nameChars, 'Give it a label'),
  building: field.line(LIMITS.placeChars, 'Enter the dorm or building'),
  room: field.line(LIMITS.placeChars).nullish(),
  lat: field.lat,
  lng: field.lng,
});

export const LocationView = LocationInput.extend({ id: field.id, room: z.string().nullable() });
export type LocationView = z.infer<typeof LocationView>;

export const CollegeSuggestion = z.object({
  name: field.line(LIMITS.placeChars, 'Enter the college’s name'),
  city: field.line(LIMITS.placeChars).optional(),
  email: field.email,
});
