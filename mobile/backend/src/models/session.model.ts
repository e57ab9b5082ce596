import { column, defineModel, nullable } from './define';

export const Session = defineModel('sessions', {
  id: column.id,
  tokenDigest: column.text,
  userId: column.uuid,
  pushToken: nullable(column.text),
  expiresAt: column.date,
});
export type Session = InstanceType<typeof Session>;
