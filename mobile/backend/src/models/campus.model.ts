import { column, defaulted, defineModel, nullable } from './define';

export const Campus = defineModel('campuses', {
  id: column.id,
  name: column.text,
  aliases: defaulted(column.texts),
  city: defaulted(column.text),
  state: defaulted(column.text),
  domains: column.texts,
  /** The first of `domains`, kept by the database. */
  emailDomain: defaulted(column.text),
  size: defaulted(column.integer),
  centerLat: column.float,
  centerLng: column.float,
  radiusKm: defaulted(column.float),
  /** Set when the campus first opens. */
  timeZone: nullable(column.text),
  active: defaulted(column.boolean),
});
export type Campus = InstanceType<typeof Campus>;
