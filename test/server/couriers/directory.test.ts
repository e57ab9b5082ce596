import { DAY, LIMITS } from '@quadhop/contract';
import { afterEach, describe, expect, test } from 'vitest';
import { Campus } from '../../../mobile/backend/src/models';
import { SUGGESTIONS } from '../../../mobile/backend/src/services/campuses/suggest';
import { ALLOWANCES } from '../../../mobile/backend/src/services/rateLimit';
import { createHttpBackend } from '../../../mobile/frontend/services/httpBackend';
import { adminList, clock, makeCampus, makeUser, OPERATOR_EMAIL } from '../../support';
import { useServer } from '../../support/useServer';

const server = useServer({ environment: { TRUSTED_PROXIES: '1' } });
afterEach(() => clock.reset());

describe('the directory', () => {
  test('needs no sign-in, and is compressed only for those who ask', async () => {
    const { id } = await makeCampus({ active: false });
    expect(await server.call('listCampuses')).toContainEqual(expect.objectContaining({ id, active: false }));

    const read = (encoding) =>
      fetch(`${server.url}/api/campuses`, { headers: { 'Accept-Encoding': encoding } });
    const [packed, plain] = [await read('gzip'), await read('identity')];
    expect(packed.headers.get('Content-Encoding')).toBe('gzip');
    expect(plain.headers.get('Content-Encoding')).toBeNull();
    expect(await packed.json()).toEqual(await plain.json());
  });

  test('is downloaded by the app again only after a campus has changed', async () => {
    const { id } = await makeCampus({ active: false });
    const { readDirectory } = createHttpBackend(server.url);
    const first = await readDirectory();
    expect(await readDirectory(first)).toBe(first);

    await Campus.update({ active: true }, { where: { id } });
    const second = await readDirectory(first);
    expect(second.colleges).toContainEqual(expect.objectContaining({ id, active: true }));
    const conditional = await fetch(`${server.url}/api/campuses`, {
      headers: { 'If-None-Match': second.etag },
    });
    expect(conditional.status).toBe(304);
  });
});

describe('a waitlist', () => {
  test('takes a proven address once, and can be left', async () => {
    const { id } = await makeCampus({ active: false });
    await expect(server.call('joinWaitlist', { id })).rejects.toMatchObject({ code: 'signed_out' });
    const { call } = await makeUser(server, null);
    await call('joinWaitlist', { id });
    expect((await call('joinWaitlist', { id })).waitlistCampusIds).toEqual([id]);
    expect((await call('leaveWaitlist', { id })).waitlistCampusIds).toEqual([]);
  });

  test('is refused for an open campus, and past the limit', async () => {
    const { call } = await makeUser(server, null);
    const waitFor = async (fields) => call('joinWaitlist', { id: (await makeCampus(fields)).id });
    await expect(waitFor({})).rejects.toMatchObject({ code: 'wrong_status' });
    for (let count = 0; count < LIMITS.waitlists; count++) await waitFor({ active: false });
    await expect(waitFor({ active: false })).rejects.toMatchObject({ code: 'limit_reached' });
  });
});

describe('a college that is not listed', () => {
  const mails = () => server.inbox.messages.filter(({ subject }) => subject === 'A college is not listed');
  const suggest = async (name, network) =>
    (
      await fetch(`${server.url}/api/campuses/suggestions`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', 'X-Forwarded-For': `192.0.2.${network}` },
        body: JSON.stringify({ name, email: 'kim@example.edu' }),
      })
    ).status;

  test('reaches the operator once, however often it is sent', async () => {
    const suggestion = { name: 'Tern Island College', city: 'Tern, ME', email: 'kim@tern.edu' };
    await Promise.all([1, 2, 3].map(() => server.call('suggestCollege', suggestion)));
    await server.drain();
    await server.inbox.waitFor(OPERATOR_EMAIL, /Tern Island College, Tern, ME.*kim@tern\.edu/);
    expect(mails()).toHaveLength(1);
  });

  test('cannot flood the operator, from one network or from many', async () => {
    clock.advance(2 * DAY);
    const before = { mails: mails().length, listed: (await adminList('reports', 'list')).length };
    for (let count = 0; count < ALLOWANCES.suggestions.points; count++)
      expect(await suggest(`A${count}`, 0)).toBe(200);
    expect(await suggest('One more', 0)).toBe(429);

    for (let count = ALLOWANCES.suggestions.points; count < SUGGESTIONS.listed; count++)
      await suggest(`B${count}`, count);
    expect(await suggest('One more', 200)).toBe(429);
    await server.drain();
    expect(mails()).toHaveLength(before.mails + SUGGESTIONS.mailed);
    expect(await adminList('reports', 'list')).toHaveLength(before.listed + SUGGESTIONS.listed);
  });
});
