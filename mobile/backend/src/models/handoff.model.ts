import type { Party, Presence } from '@quadhop/contract';
import { column, defaulted, defineModel, nullable } from './define';

/** One end of a person-to-person order. */
export const Handoff = defineModel('handoffs', {
  id: column.id,
  orderId: column.uuid,
  party: column.oneOf<Party>(),
  code: nullable(column.text),
  /** The request key and guess of each wrong try, so that a repeated request counts once. */
  wrongTries: defaulted(column.texts),
  linkSeed: column.text,
  linkDigest: column.text,
  linkOpenedAt: nullable(column.date),
  presence: nullable(column.json<Presence>()),
});
export type Handoff = InstanceType<typeof Handoff>;
