import { column, defineModel } from './define';

export const Block = defineModel('blocks', {
  id: column.id,
  seq: column.seq,
  blockerId: column.uuid,
  blockedId: column.uuid,
  createdAt: column.now,
});
export type Block = InstanceType<typeof Block>;
