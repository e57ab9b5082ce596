import { column, defineModel } from './define';

export const WaitlistEntry = defineModel('waitlist_entries', {
  id: column.id,
  userId: column.uuid,
  campusId: column.uuid,
  createdAt: column.now,
});
export type WaitlistEntry = InstanceType<typeof WaitlistEntry>;
