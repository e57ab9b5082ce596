import { randomInt } from 'node:crypto';
import { ATTESTATION } from '@quadhop/contract';
import { makeUser, type TestCampus } from './people';
import type { TestServer } from './server';

/** A student with no card, whose application awaits approval. */
export async function makeApplicant(
  server: TestServer,
  campus: TestCampus,
  { studentId = String(randomInt(1e8, 1e9)), ...fields } = {},
) {
  const person = await makeUser(server, campus, {
    name: 'Riley Chen',
    card: null,
    payoutAccount: 'works',
    ...fields,
  });
  await person.call('saveCourierDetails', { studentId, attestationVersion: ATTESTATION.version });
  await person.call('submitApplication');
  return person;
}
