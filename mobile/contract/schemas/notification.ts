import { z } from 'zod';
import { field } from './fields';

export const NotificationView = z.object({
  id: field.id,
  title: z.string(),
  body: z.string(),
  /** The screen that it opens. The first three go with `orderId`. */
  opens: z.enum(['order', 'job', 'chat', 'courier', 'earnings']),
  orderId: field.id.nullable(),
  read: z.boolean(),
  createdAt: field.instant,
});
export type NotificationView = z.infer<typeof NotificationView>;
