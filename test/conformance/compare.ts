import { isRefusal } from '@quadhop/contract';
import { afterEach, expect, test, vi } from 'vitest';
import { createFakeServer } from '../../dev/fake';
import { createHttpBackend } from '../../mobile/frontend/services/httpBackend';
import { clock, makeCampus, makeCourier, makeUser } from '../support';
import { useServer } from '../support/useServer';

const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const INSTANT = /\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)/g;

/** Leaves out times, tokens and hand-offs (the fake has none), and numbers ids as they first appear. */
function normalized(transcript) {
  const ids = new Map();
  const numbered = (id) => ids.get(id) ?? ids.set(id, `id-${ids.size}`).get(id);
  const text = JSON.stringify(transcript, (name, value) =>
    ['token', 'handoffs'].includes(name) ? undefined : value,
  );
  return JSON.parse(text.replace(INSTANT, 'time').replace(UUID, numbered));
}

async function transcriptOf(story, { backend, people, settle, ...scene }) {
  const transcript = [];
  const recorded = (call) => async (name, args) => {
    try {
      const answer = await call(name, args);
      transcript.push({ name, answer });
      return answer;
    } catch (error) {
      if (!isRefusal(error)) throw error;
      const { code, amountCents, fields = {} } = error.body;
      transcript.push({ name, code, amountCents, fields: Object.keys(fields) });
      throw error;
    } finally {
      await settle();
    }
  };
  const as = (token) => recorded(backend.withToken(token).call);
  const cast = Object.entries(people).map(([role, { token }]) => [role, { ...scene, call: as(token) }]);
  await story({ ...scene, ...Object.fromEntries(cast), as, call: recorded(backend.call) });
  clock.reset();
  return normalized(transcript);
}

async function realScene(server) {
  const campus = await makeCampus();
  return {
    backend: createHttpBackend(server.url),
    campus,
    people: {
      orderer: await makeUser(server, campus),
      cardless: await makeUser(server, campus, { card: null }),
      courier: await makeCourier(server, campus),
      rival: await makeCourier(server, campus),
      resting: await makeCourier(server, campus, { onDuty: false }),
      pending: await makeCourier(server, campus, { courierStatus: 'pending' }),
    },
    settle: server.drain,
    codeMailedTo: async (email) => (await server.inbox.waitFor(email, /\b\d{6}\b/)).match[0],
  };
}

/** The same campus and people in the fake. */
async function fakeScene(real) {
  const fake = createFakeServer();
  const campus = fake.addCampus((await real.people.orderer.call('getMe')).campus);
  for (const place of Object.values(real.campus).filter((value) => value?.campusId))
    fake.addPlace(campus, place);
  const people = {};
  for (const [role, { call }] of Object.entries(real.people)) {
    people[role] = fake.addStudent(campus, await call('getMe'));
  }
  return { ...real, backend: fake.backend, people, settle: () => undefined, codeMailedTo: fake.codeMailedTo };
}

/** Gives a `test` that plays its story on both servers, and expects the same answers and refusals. */
export function useBothServers() {
  const server = useServer();
  // In Node, axios would send even loopback requests to a configured proxy.
  vi.stubEnv('no_proxy', '*');
  afterEach(clock.reset);

  return (title, story) =>
    test(title, async () => {
      const real = await realScene(server);
      const fake = await fakeScene(real);
      const expected = await transcriptOf(story, real);
      expect(await transcriptOf(story, fake)).toEqual(expected);
    });
}

export const refused = (code, call) => expect(call).rejects.toMatchObject({ code });
