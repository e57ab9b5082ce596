import { isRefusal, type GiveBackReason } from '@quadhop/contract';
import { adminList } from './admin';
import { clock } from './clock';
import { key, uploadPhoto } from './orders';
import type { TestUser } from './people';
import type { TestServer } from './server';

type WithId = { id: string };

/** "ok", or the code of the refusal. */
export const answerTo = (call: Promise<unknown>) =>
  call.then(
    () => 'ok' as const,
    (error: unknown) => (isRefusal(error) ? error.code : Promise.reject(error)),
  );

/** Another code of the same length. */
export const wrongFor = (code: string, by = 1) =>
  String((Number(code) + by) % 10 ** code.length).padStart(code.length, '0');

export const times = <T>(count: number, make: (index: number) => Promise<T>) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));

/** Moves the clock on, and runs the jobs that have come due. */
export async function wait(server: TestServer, millis: number) {
  clock.advance(millis);
  await server.drain();
}

const SystemDate = Date;

/** From now on the clock moves only when told to. Gives the way to start it again. */
export function stopClock() {
  const { now } = SystemDate;
  const stoppedAt = now();
  SystemDate.now = () => stoppedAt;
  clock.advance(0);
  return () => void (SystemDate.now = now);
}

export const reread = (orderer: TestUser, { id }: WithId) => orderer.call('getOrder', { id });

export const cancel = (orderer: TestUser, { id }: WithId, chargeCents: number) =>
  orderer.call('cancelOrder', { id, key: key(), chargeCents });

export const giveBack = (courier: TestUser, { id }: WithId, reason: GiveBackReason = 'cannot_make_it') =>
  courier.call('giveBack', { id, key: key(), reason });

export const claimCost = (courier: TestUser, { id }: WithId, amountCents: number) =>
  courier.call('claimCost', { id, key: key(), amountCents });

export const answerCost = (orderer: TestUser, { id }: WithId, amountCents: number, approve = true) =>
  orderer.call('answerCost', { id, key: key(), amountCents, approve });

export const claimPurchase = async (courier: TestUser, { id }: WithId, amountCents: number) =>
  courier.call('claimPurchase', { id, key: key(), amountCents, photoId: await uploadPhoto(courier) });

export const changeTip = (orderer: TestUser, { id }: WithId, tipCents: number) =>
  orderer.call('changeTip', { id, key: key(), tipCents });

export const sendMessage = (person: TestUser, { id }: WithId, body: string) =>
  person.call('sendMessage', { id, key: key(), body });

export const openJobIds = async (courier: TestUser) =>
  (await courier.call('listOpenJobs', { limit: 200 })).items.map((card) => card.id);

export const noticeTitles = async (person: TestUser) =>
  (await person.call('listNotifications', { limit: 200 })).items.map((notice) => notice.title);

export const mailSubjects = (server: Pick<TestServer, 'inbox'>, { email }: { email: string }) =>
  server.inbox.messages.filter((mail) => mail.to === email).map((mail) => mail.subject);

export const openReports = () => adminList('reports', 'list', '--limit', '100000');

export const reportsOn = async (order: WithId) =>
  (await openReports()).filter((report: { orderId: string }) => report.orderId === order.id);
