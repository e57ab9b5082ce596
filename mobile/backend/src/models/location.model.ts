import { column, defineModel, nullable } from './define';

export const SavedLocation = defineModel('saved_locations', {
  id: column.id,
  userId: column.uuid,
  label: column.text,
  building: column.text,
  room: nullable(column.text),
  lat: column.float,
  lng: column.float,
});
export type SavedLocation = InstanceType<typeof SavedLocation>;
