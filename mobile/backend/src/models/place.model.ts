import type { PlaceKind } from '@quadhop/contract';
import { column, defaulted, defineModel } from './define';

export const Place = defineModel('places', {
  id: column.id,
  campusId: column.uuid,
  name: column.text,
  kind: defaulted(column.oneOf<PlaceKind>()),
  lat: column.float,
  lng: column.float,
  /** The operator has added or changed it, so imports leave it alone. */
  edited: defaulted(column.boolean),
});
export type Place = InstanceType<typeof Place>;

/** A place as it was before the operator changed or removed it, so that no import brings it back. */
export const RetiredPlace = defineModel('retired_places', {
  id: column.id,
  campusId: column.uuid,
  name: column.text,
  lat: column.float,
  lng: column.float,
});
