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
  /** Guessed from a web address, and so to be confirmed before opening. */
  domainsSuggested: defaulted(column.boolean),
  size: defaulted(column.integer),
  centerLat: column.float,
  centerLng: column.float,
  radiusKm: defaulted(column.float),
  /** Set when the campus first opens. */
  timeZone: nullable(column.text),
  active: defaulted(column.boolean),
  /** Its number in the federal directory. */
  sourceId: nullable(column.text),
  /** What files call it, once the operator has renamed it. */
  formerName: nullable(column.text),
  /** The operator has added, changed or opened it, so imports leave it alone. */
  edited: defaulted(column.boolean),
});
export type Campus = InstanceType<typeof Campus>;
