import type { PlaceKind } from '@quadhop/contract';
import { column, defaulted, defineModel } from './define';

export const Place = defineModel('places', {
  id: column.id,
  campusId: column.uuid,
  name: column.text,
  kind: defaulted(column.oneOf<PlaceKind>()),
  lat: column.float,
  lng: column.float,
});
export type Place = InstanceType<typeof Place>;
