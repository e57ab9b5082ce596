import type { CampusView, College, PlaceView } from '@quadhop/contract';
import type { Campus, Place } from '../models';

export const presentCollege = ({
  id,
  name,
  aliases,
  city,
  state,
  domains,
  size,
  active,
}: Campus): College => ({
  id,
  name,
  aliases,
  city,
  state,
  domains,
  size,
  active,
});

export const presentCampus = (campus: Campus): CampusView => ({
  ...presentCollege(campus),
  emailDomain: campus.emailDomain,
  centerLat: campus.centerLat,
  centerLng: campus.centerLng,
  radiusKm: campus.radiusKm,
  timeZone: campus.timeZone ?? 'UTC',
});

export const presentPlace = ({ id, campusId, name, kind, lat, lng }: Place): PlaceView => ({
  id,
  campusId,
  name,
  kind,
  lat,
  lng,
});
