import { endpointNames, endpoints, ErrorBody, MINUTE, requestFor } from '@quadhop/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { clock } from '../support';
import { useServer } from '../support/useServer';
import { fingerprint } from './fingerprint';
import { PERMISSIONS, stage } from './permissions';

const server = useServer();

/** For each endpoint, this many calls that the contract refuses and as many that it lets through. */
const CASES = Number(process.env.RUNS ?? 10);

const oddValue = fc.oneof(
  fc.constantFrom(undefined, null, true, [], {}, [[]], { length: 1 }, { toString: 1 }),
  fc.constantFrom(0, -1, 0.5, 5e-324, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308),
  fc.constantFrom(
    '',
    ' ',
    '\0',
    '\ud800',
    '..',
    '%',
    "O'Neil \\ $1 $& ? :id",
    '__proto__',
    'a\r\nb',
    'x'.repeat(1001),
    `${'x'.repeat(240)}@example.edu`,
  ),
  fc.constantFrom('0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '2027-02-30T00:00:00Z'),
  fc.uuid(),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);
const BROKEN_BODIES = ['{"key":', '[]', 'null', Buffer.from([0xff, 0xfe, 0])];

const pathsIn = (schema) => [
  ...Object.entries(schema.properties ?? {}).flatMap(([name, inner]) => [
    [name],
    ...pathsIn(inner).map((rest) => [name, ...rest]),
  ]),
  ...(schema.anyOf ?? []).flatMap(pathsIn),
];
const withValue = (object, [name, ...rest], value) => ({
  ...object,
  [name]: rest.length > 0 ? withValue(object?.[name], rest, value) : value,
});
const asText = (value) => (typeof value === 'string' ? value : JSON.stringify(value));

/** A well-formed call with one field changed, and whether the contract still takes it. */
function spoil(name, args, [path, value]) {
  const { url, data, params } = requestFor(name, withValue(args, path, value));
  const body = JSON.stringify(data);
  const query = new URLSearchParams(
    Object.entries(params ?? {}).map(([field, each]) => [field, asText(each)]),
  );
  const { success } = endpoints[name].input.safeParse(body ? JSON.parse(body) : Object.fromEntries(query));
  return { url: `${url}?${query}`, body, isMalformed: !success };
}

function badCalls(name, args) {
  const { input, path, method, upload } = endpoints[name];
  const { url, data } = requestFor(name, args());
  const calls = [];
  if (path.includes(':id')) {
    const withId = (id) => ({ url: url.replace(args().id, id), body: JSON.stringify(data) });
    calls.push(
      ...['1', '%00', '%E0%A4', `${args().id}0`].map((id) => ({ ...withId(id), isMalformed: true })),
      withId(args().key),
    );
  }
  if (input) {
    const fields = fc.constantFrom(
      ...pathsIn(z.toJSONSchema(input, { io: 'input', unrepresentable: 'any' })),
    );
    const spoiled = fc
      .sample(fc.tuple(fields, oddValue), 10 * CASES)
      .map((change) => spoil(name, args(), change));
    for (const wanted of [true, false])
      calls.push(...spoiled.filter((call) => call.isMalformed === wanted).slice(0, CASES));
  }
  const isMalformed = Boolean(input ?? upload);
  if (method === 'get') calls.push({ url: `${url}?limit=1&limit=%E0&[=`, isMalformed });
  else calls.push(...BROKEN_BODIES.map((body) => ({ url, body, isMalformed })));
  return calls;
}

test.each(endpointNames)('%s answers bad input with a refusal that changes nothing', async (name) => {
  // A new minute's allowance of writes.
  clock.advance(MINUTE);
  const { scene, args } = await stage(server, name);
  const { token } = scene[PERMISSIONS[name].may.at(-1)];
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };

  let before = await fingerprint(server);
  for (const { url, body, isMalformed } of badCalls(name, args)) {
    const response = await fetch(server.url + url, {
      method: endpoints[name].method.toUpperCase(),
      headers,
      body,
    });
    const text = await response.text();
    const call = `${url} ${body} gave ${text}`;
    expect(response.status, call).toBeLessThan(500);
    if (isMalformed) expect([400, 404], call).toContain(response.status);

    const now = await fingerprint(server);
    // A wrong guess at a code or password is counted.
    if (
      !response.ok &&
      !['wrong_code', 'wrong_credentials'].includes(ErrorBody.parse(JSON.parse(text)).code)
    ) {
      expect(now, call).toEqual(before);
    }
    before = now;
  }
});
