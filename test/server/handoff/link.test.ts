import { DAY, MINUTE, WINDOWS } from '@quadhop/contract';
import sharp from 'sharp';
import { afterEach, describe, expect, test } from 'vitest';
import { ALLOWANCES } from '../../../mobile/backend/src/services/rateLimit';
import { admin, clock, deliver, jpeg, key, pickUp, uploadPhoto } from '../../support';
import { favorAt } from '../../support/handoffs';
import { useServer } from '../../support/useServer';
import { visit } from './page';

const server = useServer();
afterEach(clock.reset);

async function expectClosed(url: string) {
  const unknown = await visit(`${server.url}/h/${'a'.repeat(22)}`);
  expect(unknown.headline).toBe('This link has closed');
  for (const page of [await visit(url), await visit(url, { inMinutes: '0' }), await visit(`${url}/courier`)])
    expect(page).toMatchObject({ status: 404, html: unknown.html });
}

test('the page and its script stay under 30 kB with the longest texts, and load nothing from elsewhere', async () => {
  const [senderName, recipientName] = ['語'.repeat(80), '話'.repeat(80)];
  const fields = { senderName, recipientName, description: '"'.repeat(500) };
  const { recipient } = await favorAt('accepted', server, fields);
  const { html, headers } = await visit(recipient.linkUrl, { inMinutes: '5', note: '"'.repeat(120) });
  const script = await visit(`${server.url}/h/page.js`);

  expect(script.headers['content-type']).toContain('javascript');
  expect(Buffer.byteLength(html + script.html)).toBeLessThan(30_000);
  expect(html).not.toMatch(/(src|href|action)="(?!\/\w)|url\(|@import/);
  expect(headers['content-security-policy']).toContain("default-src 'self'");
});

test('an answer reaches the courier and the orderer at once, and times are the campus’s', async () => {
  clock.set('2030-07-01T18:02:00Z');
  const { orderer, courier, id, sender, end } = await favorAt('accepted', server);
  const listeners = [await orderer.listen(), await courier.listen()];

  const { text } = await visit(sender.linkUrl, { inMinutes: '5', note: '  By the   stairs ' });
  expect(text).toContain('Riley accepted 2:02 PM');
  expect(text).toContain('You said you will be there at 2:07 PM: “By the stairs”');
  const presence = { inMinutes: 5, note: 'By the stairs' };
  expect(await end('sender')).toMatchObject({ presence });
  expect((await courier.call('getJob', { id })).handoffs[0]).toMatchObject({ presence });
  for (const live of listeners) await expect.poll(() => live.heard('order:changed')).toContainEqual({ id });
});

test('a refused answer says why and keeps its note', async () => {
  const { sender, end } = await favorAt('accepted', server);
  const note = 'x'.repeat(121);
  const page = await visit(sender.linkUrl, { inMinutes: '15', note });
  expect(page).toMatchObject({ status: 400, text: expect.stringContaining('Use at most 120 characters') });
  expect(page.html).toContain(`value="${note}"`);
  expect((await end('sender')).presence).toBeNull();
});

test('answers and reads are limited for each link', async () => {
  const { sender, recipient } = await favorAt('open', server);
  const repeat = (length, answer?) =>
    Promise.all(Array.from({ length }, () => visit(sender.linkUrl, answer)));

  await repeat(ALLOWANCES.linkAnswers.points, { inMinutes: '0' });
  expect(await visit(sender.linkUrl, { inMinutes: '0' })).toMatchObject({ status: 429, code: sender.code });
  await repeat(ALLOWANCES.linkReads.points);
  expect(await visit(sender.linkUrl)).toMatchObject({ status: 429, code: null });
  expect((await visit(recipient.linkUrl)).status).toBe(200);
});

test('a messenger’s preview does not count as opening the link', async () => {
  const { sender, end } = await favorAt('open', server);
  await visit(sender.linkUrl);
  expect((await end('sender')).linkOpenedAt).toBeNull();
  await visit(`${sender.linkUrl}?again`);
  expect((await end('sender')).linkOpenedAt).not.toBeNull();
});

test('a link serves a small photo of its courier, until they give the job back', async () => {
  const { courier, id, recipient } = await favorAt('accepted', server);
  await courier.call('updateMe', { photoId: await uploadPhoto(courier, await jpeg('teal', 900)) });
  const [, path] = /<img src="(.+?)"/.exec((await visit(recipient.linkUrl)).html);
  const photo = await (await fetch(server.url + path)).arrayBuffer();
  expect(await sharp(photo).metadata()).toMatchObject({ format: 'jpeg', width: 168 });

  await courier.call('giveBack', { id, key: key(), reason: 'other' });
  expect((await fetch(server.url + path)).status).toBe(404);
  expect((await visit(recipient.linkUrl)).text).not.toContain('Riley');
});

test('a replaced link shows nothing, and its code and answer go with it', async () => {
  const { orderer, courier, order, id, sender, recipient, end, moves } = await favorAt('accepted', server);
  await visit(sender.linkUrl, { inMinutes: '0', note: 'Meet me elsewhere' });
  const request = { id, key: key(), party: 'sender' } as const;
  const [fresh] = (await orderer.call('replaceLink', request)).handoffs;
  await orderer.call('replaceLink', request);

  await expectClosed(sender.linkUrl);
  expect(await end('sender')).toEqual({ ...fresh, presence: null, linkOpenedAt: null });
  expect(await end('recipient')).toEqual(recipient);
  await expect(moves.picked_up()).rejects.toMatchObject({ code: 'wrong_code' });
  await pickUp(courier, order, { proof: { code: (await visit(fresh.linkUrl)).code } });

  await orderer.call('replaceLink', { ...request, key: key() });
  expect((await end('sender')).code).toBeNull();
});

test('links close 24 hours after the order ends', async () => {
  const { orderer, id, recipient, end } = await favorAt('delivered', server);
  clock.advance(DAY - MINUTE);
  expect((await visit(recipient.linkUrl)).headline).toBe('Delivered');
  clock.advance(MINUTE);
  await expectClosed(recipient.linkUrl);
  expect((await end('recipient')).linkUrl).toBeNull();
  await expect(orderer.call('replaceLink', { id, key: key(), party: 'sender' })).rejects.toThrow(
    'have closed',
  );
});

test('links close when their orderer deletes the account', async () => {
  const { orderer, recipient } = await favorAt('delivered', server);
  await orderer.call('deleteMe');
  await expectClosed(recipient.linkUrl);
});

describe('both links tell the truth about an order that', () => {
  const unmet = (outcome) => async (favor) => {
    await favor.nobodyThere();
    clock.advance(WINDOWS.nobodyThere);
    await deliver(favor.courier, favor.order, { outcome, proof: { noCodeReason: 'no_phone' } });
  };
  const cancel = ({ orderer, id }) => orderer.call('cancelOrder', { id, key: key(), chargeCents: 200 });
  const expire = async () => {
    clock.advance(WINDOWS.openOrder);
    await server.drain();
  };
  const close = ({ id }) => admin('orders', 'close', id, '--reason', 'Unreachable');
  const handOver = ({ moves }) => moves.delivered();

  test.each`
    ending               | from           | ifAbsent    | end                  | toSender                  | toRecipient               | holder
    ${'was handed over'} | ${'picked_up'} | ${'return'} | ${handOver}          | ${'Delivered'}            | ${'Delivered'}            | ${'With you'}
    ${'was left'}        | ${'picked_up'} | ${'leave'}  | ${unmet('left')}     | ${'Left at the drop-off'} | ${'Left for you'}         | ${'At the drop-off'}
    ${'came back'}       | ${'picked_up'} | ${'return'} | ${unmet('returned')} | ${'Brought back'}         | ${'Returned'}             | ${'With Jordan'}
    ${'was cancelled'}   | ${'accepted'}  | ${'return'} | ${cancel}            | ${'Cancelled'}            | ${'Cancelled'}            | ${'With Jordan'}
    ${'expired'}         | ${'open'}      | ${'return'} | ${expire}            | ${'No courier was found'} | ${'No courier was found'} | ${'With Jordan'}
    ${'was closed'}      | ${'picked_up'} | ${'return'} | ${close}             | ${'Not delivered'}        | ${'Not delivered'}        | ${'Last with Riley'}
  `('$ending', async ({ from, ifAbsent, end, toSender, toRecipient, holder }) => {
    const favor = await favorAt(from, server, { ifAbsent });
    await end(favor);
    const over = { code: null, answerable: false };
    expect(await visit(favor.sender.linkUrl)).toMatchObject({ ...over, headline: toSender });
    expect(await visit(favor.recipient.linkUrl, { inMinutes: '0' })).toMatchObject({
      ...over,
      status: 409,
      headline: toRecipient,
      text: expect.stringContaining(`Who has it ${holder}`),
    });
  });
});
