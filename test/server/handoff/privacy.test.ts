import { WINDOWS } from '@quadhop/contract';
import { expect, test, vi } from 'vitest';
import { log } from '../../../mobile/backend/src/log';
import { accept, BETWEEN_FRIENDS, clock, deliver, key, makePair, pickUp, placeOrder } from '../../support';
import { favorAt } from '../../support/handoffs';
import { wrongFor } from '../../support/steps';
import { useServer } from '../../support/useServer';
import { visit } from './page';

const server = useServer();

const tokenOf = ({ linkUrl }) => linkUrl.split('/').at(-1);
const CONTACTS = /Jordan|Alex|\+1202555|2nd floor|Lab B-12/g;

test('no reply or live event to a courier holds a code or a link', async () => {
  const { orderer, courier: riley } = await makePair(server);
  const live = await riley.listen();
  const replies = [];
  const courier = {
    ...riley,
    call: async (name, args) => replies.push(await riley.call(name, args).catch((error) => error.body)),
  };
  const order = await placeOrder(orderer, BETWEEN_FRIENDS);
  const { id } = order;
  const secrets = new Set<string>();
  let code;

  for (const step of [
    () => visit(order.handoffs[0].linkUrl, { inMinutes: '5' }),
    () => accept(courier, order),
    () => orderer.call('replaceLink', { id, key: key(), party: 'sender' }),
    () => pickUp(courier, order, { proof: { code: wrongFor(code) } }),
    () => pickUp(courier, order, { proof: { code } }),
    () => visit(order.handoffs[1].linkUrl, { inMinutes: '15' }),
    () => courier.call('reportNobodyThere', { id, key: key() }),
    () => clock.advance(WINDOWS.nobodyThere),
    () => deliver(courier, order, { outcome: 'returned', proof: { code } }),
  ]) {
    await step();
    const { handoffs } = await orderer.call('getOrder', { id });
    code = handoffs[0].code;
    handoffs.forEach((handoff) => secrets.add(tokenOf(handoff)).add(`"${handoff.code}"`));
    for (const name of ['listOpenJobs', 'listMyJobs', 'listEndedJobs', 'listNotifications', 'listEarnings'])
      await courier.call(name, {});
    for (const name of ['getJob', 'getOrder', 'listMessages']) await courier.call(name, { id });
  }
  await expect.poll(() => live.heard('earnings:changed')).not.toEqual([]);

  const received = JSON.stringify([replies, live.events]);
  expect(received).toContain('"outcome":"returned"');
  expect([...secrets].filter((secret) => received.includes(secret))).toEqual([]);
});

test('a courier sees names, phones, rooms and notes only while holding the job', async () => {
  const { courier, id, recipient, moves } = await favorAt('open', server);
  await visit(recipient.linkUrl, { inMinutes: '0', note: 'Outside Lab B-12' });
  const contactsSeen = async () => {
    const lists = ['listOpenJobs', 'listMyJobs', 'listEndedJobs', 'listNotifications', 'listEarnings'];
    const seen = await Promise.allSettled([
      courier.call('getJob', { id }),
      ...lists.map((name) => courier.call(name)),
    ]);
    expect(JSON.stringify(seen)).toContain(id);
    return new Set(JSON.stringify(seen).match(CONTACTS)).size;
  };

  expect(await contactsSeen()).toBe(0);
  await moves.accepted();
  expect(await contactsSeen()).toBe(5);
  await moves.picked_up();
  expect(JSON.stringify(await moves.delivered())).not.toMatch(CONTACTS);
  expect(await contactsSeen()).toBe(0);
});

test('a link shows no price or phone, and not the other person’s room, note or code', async () => {
  const { sender, recipient } = await favorAt('accepted', server, { tipCents: 200, note: 'Door code 77#' });
  const jordan = await visit(sender.linkUrl, { inMinutes: '0', note: 'Behind the atlases' });
  const alex = await visit(recipient.linkUrl);

  expect([jordan.code, alex.code]).toEqual([sender.code, recipient.code]);
  expect(jordan.text).toContain('Main Library, 2nd floor');
  expect(alex.text).toContain('Physics, Lab B-12');
  expect(jordan.html).not.toMatch(new RegExp(`Lab B-12|${tokenOf(recipient)}`));
  expect(alex.html).not.toMatch(new RegExp(`2nd floor|atlases|${tokenOf(sender)}`));
  for (const { html, text } of [jordan, alex]) {
    expect(html).not.toMatch(/\$|202555|Door code/);
    expect(text.match(/\d \d \d \d/g)).toHaveLength(1);
    expect(text).not.toMatch(/\d{3}|Chen|Kim|Lee|Rivera/);
  }
});

test('a link is not cached, indexed, passed on as a referrer or logged', async () => {
  const { sender } = await favorAt('open', server);
  const spies = [vi.spyOn(log, 'info'), vi.spyOn(log, 'error')];
  const logged = () => JSON.stringify(spies.map((spy) => spy.mock.calls));

  for (const rest of ['/courier', '/other', '%zz', '']) {
    expect((await visit(sender.linkUrl + rest)).headers).toMatchObject({
      'cache-control': 'no-store',
      'x-robots-tag': expect.stringContaining('noindex'),
      'referrer-policy': 'no-referrer',
      'content-type': expect.stringContaining('text/html'),
    });
  }
  await expect.poll(logged).toContain('"/h/:token"');
  expect(logged()).not.toContain(tokenOf(sender));
  spies.forEach((spy) => spy.mockRestore());
});

test('markup in a name, room, description or note stays text', async () => {
  const markup = `"'><i>{{courier}}$&</i>`;
  const { orderer, courier, id, recipient } = await favorAt('accepted', server, {
    senderName: markup,
    description: markup,
  });
  await Promise.all([orderer, courier].map((person) => person.call('updateMe', { name: markup })));
  const contact = { name: markup, phone: BETWEEN_FRIENDS.recipientPhone, detail: markup };
  await orderer.call('correctContact', { id, party: 'recipient', ...contact });

  const escaped = '&quot;&#39;&gt;&lt;i&gt;{{courier}}$&amp;&lt;/i&gt;';
  for (const inMinutes of ['0', 'refused']) {
    const { html } = await visit(recipient.linkUrl, { inMinutes, note: markup });
    expect(html).not.toContain('<i>');
    expect(html).toContain(`${escaped} collects it from ${escaped}`);
    expect(html).toContain(`value="${escaped}"`);
  }
});
