import { formatSpan, WINDOWS, type NotificationSettings, type NotificationView } from '@quadhop/contract';

export interface Wording {
  /** The courier's first name. */
  courier: string;
  amount: string;
}

interface Entry {
  /** The setting that silences it. News of the account itself has none. */
  topic: Exclude<keyof NotificationSettings, 'email' | 'newJobs'> | null;
  opens: NotificationView['opens'];
  /** It needs someone whose app may be closed. */
  mail: boolean;
  text: (wording: Wording) => [title: string, body: string];
}

const entry =
  (topic: Entry['topic'], opens: Entry['opens']) =>
  (text: Entry['text']): Entry => ({ topic, opens, mail: false, text });
const mailed = (quiet: Entry): Entry => ({ ...quiet, mail: true });

const order = entry('orders', 'order');
const job = entry('orders', 'job');
const jobs = entry('orders', 'courier');
const chat = entry('chat', 'chat');
const pay = entry('payouts', 'earnings');
const account = entry(null, 'courier');

/** Those sent to a courier name nobody, since they outlast the job. */
export const CATALOG = {
  order_accepted: order(({ courier }) => [
    `${courier} accepted your order`,
    'They are heading to the pickup.',
  ]),
  order_picked_up: order(({ courier }) => [`${courier} picked up your order`, 'It is on its way.']),
  order_handed_over: order(({ courier }) => [
    'Your order was delivered',
    `How did ${courier} do? Leave a rating.`,
  ]),
  order_left: mailed(
    order(({ courier }) => [
      'Your order was left at the drop-off',
      `Nobody was there, so ${courier} left it and took a photo.`,
    ]),
  ),
  order_returned: mailed(
    order(({ courier }) => [
      'Your order was brought back',
      `Nobody was at the drop-off, so ${courier} returned it to the pickup.`,
    ]),
  ),
  order_expired: mailed(
    order(() => ['No courier took your order', 'You were not charged. You can order it again.']),
  ),
  order_released: order(() => ['Finding you another courier', 'Your order is open again, at no extra cost.']),
  order_paused: mailed(
    order(() => [
      'Your order needs a look',
      'The courier could not pick it up. Post it again, or cancel for free.',
    ]),
  ),
  order_closed: mailed(
    order(() => ['Quadhop closed your order', 'The hold on your card is being released.']),
  ),
  order_stalled: mailed(
    order(({ courier }) => [
      'Your order is taking long',
      `We have nudged ${courier} and told our team. Open the order for your options.`,
    ]),
  ),
  order_presence: order(() => ['News from the hand-off', 'Open the order to see when they will be there.']),
  cost_asked: mailed(
    order(({ courier, amount }) => [
      `Your items cost ${amount}`,
      `That is more than you allowed for. ${courier} needs you to approve or decline it.`,
    ]),
  ),
  nobody_there: mailed(
    order(({ courier }) => [
      `${courier} is waiting at the drop-off`,
      `Nobody is there. They will wait ${formatSpan(WINDOWS.nobodyThere)}.`,
    ]),
  ),
  no_code: mailed(
    order(({ courier }) => [
      'A hand-off went ahead without its code',
      `Open the order to see the reason that ${courier} gave.`,
    ]),
  ),
  tip_kept: mailed(order(({ amount }) => ['Your tip was not changed', `It stays at ${amount}.`])),
  refunded: mailed(
    order(({ amount }) => [
      `${amount} was taken off your order`,
      'Anything already charged goes back to your card.',
    ]),
  ),
  debt_owed: mailed(
    entry(
      null,
      'order',
    )(({ amount }) => [
      `You owe ${amount} for an order`,
      'Pay it in the app, with any card, to order again.',
    ]),
  ),

  job_cancelled: mailed(
    jobs(({ amount }) => ['A job was cancelled', `Don’t pick it up. You get ${amount} for your time.`]),
  ),
  job_removed: mailed(
    jobs(() => [
      'A job is no longer yours',
      `If you had paid for its items, send the receipt within ${formatSpan(WINDOWS.purchaseClaim)}.`,
    ]),
  ),
  job_stalled: mailed(
    job(() => [
      'Still on this job?',
      `It has not moved for ${formatSpan(WINDOWS.stall)}. Update it, or message the orderer.`,
    ]),
  ),
  job_corrected: job(() => ['A contact was corrected', 'Check the name, phone and room before you arrive.']),
  job_presence: job(() => ['News from the hand-off', 'Open the job to see when they will be there.']),
  cost_approved: job(({ amount }) => [`${amount} was approved`, 'You will be repaid with your payout.']),
  cost_declined: job(({ amount }) => [
    `${amount} was declined`,
    'Lower the cost, or deliver at the held amount.',
  ]),

  message: chat(() => ['New message', 'Open the chat to answer.']),
  message_unread: mailed(chat(() => ['A message is waiting for you', 'Open the chat to answer.'])),

  tip_raised: pay(({ amount }) => [`Your tip went up by ${amount}`, 'See it in Earnings.']),
  tip_lowered: pay(({ amount }) => [
    `A tip was lowered by ${amount}`,
    'It comes out of later tips, never out of fees or repayments.',
  ]),
  payout_sent: mailed(
    pay(({ amount }) => [`We sent you ${amount}`, 'It is on its way to your payout account.']),
  ),
  payout_failed: mailed(
    pay(({ amount }) => [
      `Your payout of ${amount} failed`,
      'We will try again every hour for a day. Check your payout account.',
    ]),
  ),
  payout_stopped: mailed(
    entry(
      null,
      'earnings',
    )(({ amount }) => [
      `We still owe you ${amount}`,
      'Update your payout account and we will send it at once.',
    ]),
  ),
  claim_refused: mailed(
    pay(({ amount }) => [
      `Your claim for ${amount} was not approved`,
      'Contact us if you think that this is a mistake.',
    ]),
  ),

  courier_approved: mailed(
    account(() => ['You’re approved to deliver', 'Open jobs are waiting in the Courier tab.']),
  ),
  courier_rejected: mailed(
    account(() => [
      'Your courier application was not approved',
      'The Courier tab has the reason, and you can apply again there.',
    ]),
  ),
  courier_suspended: mailed(
    account(() => [
      'Your courier account is suspended',
      'The Courier tab has the reason. Money that you are owed is still paid.',
    ]),
  ),
  courier_reinstated: mailed(account(() => ['You can deliver again', 'Your suspension has been lifted.'])),
  courier_may_apply: mailed(
    account(() => [
      'Your suspension has been lifted',
      'To deliver at your campus, apply in the Courier tab.',
    ]),
  ),
} satisfies Record<string, Entry>;

export type NotificationKind = keyof typeof CATALOG;

export function channelsFor(kind: NotificationKind, settings: NotificationSettings) {
  const { topic, mail } = CATALOG[kind];
  const alert = topic === null || settings[topic];
  return { alert, mail: mail && (topic === null || (alert && settings.email)) };
}
