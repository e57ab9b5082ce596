import type { JobCard } from './schemas/job';
import type { NotificationView } from './schemas/notification';
import type { MessageView } from './schemas/order';

/** What the server sends, after commit, to a socket that connected with `auth: { token }`. */
export interface LiveEvents {
  /** To the campus's working couriers, who need not refetch. */
  'job:listed': (card: JobCard) => void;
  'job:unlisted': (job: { id: string }) => void;
  /** To the order's orderer and courier. */
  'order:changed': (order: { id: string }) => void;
  'message:new': (message: MessageView) => void;
  /** `alert` is false when the user's settings keep this kind quiet. */
  'notification:new': (notification: NotificationView & { alert: boolean }) => void;
  'account:changed': () => void;
  'earnings:changed': () => void;
}
