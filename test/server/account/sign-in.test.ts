import { DAY, HOUR, LIMITS, MINUTE } from '@quadhop/contract';
import bcrypt from 'bcrypt';
import { describe, expect, test, vi } from 'vitest';
import { Session, User } from '../../../mobile/backend/src/models';
import { apiClient, clock, listen } from '../../support';
import { answerTo, wrongFor } from '../../support/steps';
import { useServer } from '../../support/useServer';
import { askForCode, DETAILS, findInDatabase, mailedCode, newAddress, PASSWORD, signUp } from './helpers';

const server = useServer();
const verify = (email, code, more = {}) => server.call('verifyCode', { email, code, ...more });
const signIn = (email, password) => answerTo(server.call('signIn', { email, password }));
const atOnce = async (count, call) =>
  (await Promise.all(Array.from({ length: count }, (_, n) => call(n)))).sort();

async function startSignUp(email = newAddress(), details = {}) {
  await server.call('signUp', { ...DETAILS, ...details, email });
  return { email, code: await mailedCode(server, email) };
}

describe('signing up', () => {
  test('makes an account once the mailbox is proven', async () => {
    const { me, call } = await signUp(server);
    expect(me).toMatchObject({
      name: 'Maya Okafor',
      phone: '+12025550177',
      hasPassword: false,
      campus: null,
    });
    expect(await call('getMe')).toEqual(me);
  });

  test.each([{ phone: '555' }, { acceptTerms: false }, { email: 'maya@' }, { name: '  ' }])(
    'refuses %o beside its field',
    async (bad) => {
      await expect(server.call('signUp', { ...DETAILS, email: newAddress(), ...bad })).rejects.toMatchObject({
        body: { fields: { [Object.keys(bad)[0]]: expect.any(String) } },
      });
    },
  );

  test('left before the code: nothing works, signing in offers the code again, and there is one account', async () => {
    const { email } = await startSignUp();
    expect(await User.count({ where: { email } })).toBe(0);
    expect(await signIn(email, PASSWORD)).toBe('wrong_credentials');

    clock.advance(3 * HOUR);
    expect((await verify(email, await askForCode(server, email))).me.name).toBe('Maya Okafor');
    expect(await User.count({ where: { email } })).toBe(1);
  });

  test('left for a day, it is forgotten', async () => {
    const { email } = await startSignUp();
    clock.advance(DAY);
    await server.drain();
    expect(await findInDatabase([email])).toEqual([]);
  });

  test('a stranger plants neither a password nor their details on an address', async () => {
    const { email } = await startSignUp();
    const { code } = await startSignUp(email, { name: 'Stranger', phone: '2025550100', password: PASSWORD });
    const { me } = await verify(email, code, { signUp: DETAILS });
    expect(me).toMatchObject({ name: 'Maya Okafor', phone: '+12025550177', hasPassword: false });
  });

  test('letter case and a +tag lead to the same account, whose own address gets the code', async () => {
    const { email, me } = await signUp(server);
    const variant = ` ${email.replace('@', '+food@').toUpperCase()} `;
    await server.call('signUp', { ...DETAILS, name: 'Someone Else', email: variant });
    expect((await verify(variant, await mailedCode(server, email))).me).toEqual(me);
  });

  test('a code asked for without an account goes on to make one', async () => {
    const email = newAddress();
    const code = await askForCode(server, email);
    expect(await answerTo(verify(email, code))).toBe('sign_up_required');
    expect((await verify(email, code, { signUp: DETAILS })).me.email).toBe(email);
  });
});

describe('a code', () => {
  test('works once, even when sent several times at once, and may be typed with a space', async () => {
    const { email, code } = await startSignUp();
    const typed = `${code.slice(0, 3)} ${code.slice(3)}`;
    expect(await atOnce(3, () => answerTo(verify(email, typed)))).toEqual(['ok', 'wrong_code', 'wrong_code']);
  });

  test('lasts 10 minutes', async () => {
    const [early, late] = [await startSignUp(), await startSignUp()];
    clock.advance(9 * MINUTE);
    expect(await answerTo(verify(early.email, early.code))).toBe('ok');
    clock.advance(MINUTE);
    expect(await answerTo(verify(late.email, late.code))).toBe('wrong_code');
  });

  test('allows five wrong tries an hour, however parallel, which a new code does not reset', async () => {
    const { email, code } = await startSignUp();
    const guesses = await atOnce(20, (n) =>
      answerTo(verify(email.replace('@', `+${n}@`), wrongFor(code, n + 1))),
    );
    expect(guesses).toEqual([...Array(15).fill('rate_limited'), ...Array(5).fill('wrong_code')]);
    expect(await answerTo(verify(email, await askForCode(server, email)))).toBe('rate_limited');

    clock.advance(HOUR);
    expect(await answerTo(verify(email, await askForCode(server, email)))).toBe('ok');
  });

  test('that is right costs no try', async () => {
    const { email } = await signUp(server);
    const code = await askForCode(server, email);
    await atOnce(4, () => answerTo(verify(email, wrongFor(code))));
    expect(await answerTo(verify(email, code))).toBe('ok');
  });

  test('waits out a mail outage, and then has its full time', async () => {
    const email = newAddress();
    server.inbox.refuseMail(true);
    await server.call('signUp', { ...DETAILS, email });
    await server.drain();
    server.inbox.refuseMail(false);
    expect(server.inbox.messages.filter(({ to }) => to === email)).toEqual([]);

    clock.advance(20 * MINUTE);
    const code = await mailedCode(server, email);
    clock.advance(9 * MINUTE);
    expect(await answerTo(verify(email, code))).toBe('ok');
  });

  test('is not stored, nor is a password or a session token', async () => {
    const { email, token } = await signUp(server, newAddress(), PASSWORD);
    const code = await askForCode(server, email);
    expect(await findInDatabase([`"${code}"`, `${code} `, ` ${code}`, PASSWORD, token])).toEqual([]);
  });
});

test('replies, limits and hashing work are the same with and without an account', async () => {
  const members = [await signUp(server, newAddress(), PASSWORD), await signUp(server)];
  clock.advance(HOUR);
  const compare = vi.spyOn(bcrypt, 'compare');

  async function observe(email) {
    const reply = (name, more) => server.call(name, { email, ...more }).catch((error) => error.body);
    compare.mockClear();
    return {
      replies: [
        await reply('signUp', DETAILS),
        await reply('signIn', { password: 'a guess' }),
        await reply('verifyCode', { code: '000000' }),
      ],
      hashingRounds: compare.mock.calls.map(([, hash]) => bcrypt.getRounds(hash)),
      mails: await atOnce(LIMITS.codeMailsPerHour, () => answerTo(server.call('requestCode', { email }))),
    };
  }

  const stranger = await observe(newAddress());
  expect(stranger).toMatchObject({ hashingRounds: [11], mails: [...Array(5).fill('ok'), 'rate_limited'] });
  for (const { email } of members) expect(await observe(email)).toEqual(stranger);
  compare.mockRestore();
});

describe('a password', () => {
  test('has ten wrong tries an hour on its own account, and a reset lets its owner back in', async () => {
    const [maya, neighbor] = [
      await signUp(server, newAddress(), PASSWORD),
      await signUp(server, newAddress(), PASSWORD),
    ];
    expect(await atOnce(11, () => signIn(maya.email, 'a guess'))).toEqual([
      'rate_limited',
      ...Array(10).fill('wrong_credentials'),
    ]);
    expect(await signIn(maya.email, PASSWORD)).toBe('rate_limited');
    expect(await signIn(neighbor.email, PASSWORD)).toBe('ok');

    await verify(maya.email, await askForCode(server, maya.email), { password: 'a brand new one' });
    expect(await signIn(maya.email, 'a brand new one')).toBe('ok');
    expect(await signIn(maya.email, PASSWORD)).toBe('wrong_credentials');
  });

  test('that is reset ends the other sessions, which a plain sign-in does not', async () => {
    const { email, call, token } = await signUp(server);
    const live = await listen(server.url, token);
    await verify(email, await askForCode(server, email));
    expect(await answerTo(call('getMe'))).toBe('ok');

    await verify(email, await askForCode(server, email), { password: PASSWORD });
    expect(await answerTo(call('getMe'))).toBe('signed_out');
    await expect.poll(() => live.socket.connected).toBe(false);
  });

  test('is changed with the current one, and only that session stays', async () => {
    const { email, call } = await signUp(server, newAddress(), PASSWORD);
    const other = apiClient(server.url, (await server.call('signIn', { email, password: PASSWORD })).token);
    for (const current of [undefined, 'a guess']) {
      expect(await answerTo(call('changePassword', { current, password: 'a brand new one' }))).toBe(
        'invalid',
      );
    }
    await call('changePassword', { current: PASSWORD, password: 'a brand new one' });
    expect([await answerTo(call('getMe')), await answerTo(other('getMe'))]).toEqual(['ok', 'signed_out']);
    expect(await signIn(email, 'a brand new one')).toBe('ok');
  });

  test('that is too short or too long for bcrypt is refused, and the code is kept', async () => {
    const { email, code } = await startSignUp();
    for (const password of ['short', 'é'.repeat(37)])
      expect(await answerTo(verify(email, code, { password }))).toBe('invalid');
    expect(await answerTo(verify(email, code))).toBe('ok');
  });
});

describe('a session', () => {
  test('ends at sign-out, with its push token', async () => {
    const { call } = await signUp(server);
    await call('savePushToken', { token: 'push-token-1' });
    expect(await findInDatabase(['push-token-1'])).toHaveLength(1);
    await call('signOut');
    expect(await answerTo(call('getMe'))).toBe('signed_out');
    expect(await findInDatabase(['push-token-1'])).toEqual([]);
  });

  test('takes a shared phone’s push token from the person before', async () => {
    const people = [await signUp(server), await signUp(server)];
    for (const { call } of people) await call('savePushToken', { token: 'push-token-2' });
    expect(await Session.findAll({ where: { pushToken: 'push-token-2' }, raw: true })).toMatchObject([
      { userId: people[1].id },
    ]);
  });

  test('lasts 30 days, and is then swept', async () => {
    const { id, call } = await signUp(server);
    clock.advance(30 * DAY - HOUR);
    expect(await answerTo(call('getMe'))).toBe('ok');
    clock.advance(HOUR);
    expect(await answerTo(call('getMe'))).toBe('signed_out');
    await server.drain();
    expect(await Session.count({ where: { userId: id } })).toBe(0);
  });
});
