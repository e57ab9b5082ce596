import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { startSandbox } from '../../dev/payments';
import { listen } from '../../dev/web/listen';
import { createHttpPaymentGateway } from '../../mobile/backend/src/gateways/payment.http';

const key = 'sandbox-key';
const succeeded = { status: 'succeeded' };
const unknown = { status: 'unknown' };
const failed = { status: 'failed', reason: expect.any(String) };

async function provider({ ledgerFile = undefined, behavior = 'works' } = {}) {
  const sandbox = await startSandbox({ key, ledgerFile });
  if (!ledgerFile) onTestFinished(sandbox.close);
  const gateway = createHttpPaymentGateway({ url: sandbox.url, key });
  const method = sandbox.issueToken({ kind: 'card', customer: 'ana', behavior });
  const charge = (amountCents, reference = 'order') => ({
    kind: 'authorize',
    customer: 'ana',
    method,
    amountCents,
    currency: 'USD',
    reference,
  });
  return { sandbox, gateway, charge, totals: () => sandbox.ledger.order('order') };
}

const capture = (amountCents) => ({ kind: 'capture', hold: 'hold', amountCents });
const refund = (amountCents) => ({ kind: 'refund', hold: 'hold', amountCents });
const release = { kind: 'release', hold: 'hold' };

describe('setting up a method', () => {
  test.each([
    ['card', { brand: 'Visa', last4: '4242', expires: '08/34' }],
    ['payout_account', { brand: 'Sandbox Bank', last4: '6789', expires: null }],
  ])('the %s page returns a token of that customer, once', async (kind, label) => {
    const { gateway } = await provider();
    const { url } = await gateway.startSetup({ kind, customer: 'ana', returnUrl: 'quadhop://back?from=a' });
    const submit = () =>
      fetch(url, { method: 'POST', body: new URLSearchParams({ behavior: 'works' }), redirect: 'manual' });

    const back = (await submit()).headers.get('location');

    expect(back).toMatch(/^quadhop:\/\/back\?from=a&token=/);
    const token = new URL(back).searchParams.get('token');
    expect(await gateway.describeMethod(token)).toEqual({ kind, customer: 'ana', ...label });
    expect((await submit()).status).toBe(404);
  });

  test.each(['tok_made_up', '../operations/hold', '..'])('the token %j is unknown', async (token) => {
    const { gateway, charge } = await provider();
    await gateway.perform('hold', charge(500));
    expect(await gateway.describeMethod(token)).toBeNull();
  });

  test('a token serves only its own customer and purpose', async () => {
    const { gateway, charge } = await provider();
    expect(await gateway.perform('a', { ...charge(500), customer: 'ben' })).toEqual(failed);
    expect(await gateway.perform('b', { ...charge(500), kind: 'payout' })).toEqual(failed);
  });
});

describe('a hold', () => {
  test('is captured once, for at most its amount, and the rest is released', async () => {
    const { gateway, charge, totals } = await provider();
    await gateway.perform('hold', charge(1000));

    expect(await gateway.perform('too much', capture(1001))).toEqual(failed);
    expect(await gateway.perform('capture', capture(700))).toEqual(succeeded);
    expect(await gateway.perform('again', capture(300))).toEqual(failed);
    expect(await gateway.perform('release', release)).toEqual(succeeded);

    expect(totals()).toEqual({
      held: 1000,
      captured: 700,
      refunded: 0,
      released: 300,
      openHolds: 0,
      paidOut: 0,
    });
  });

  test('is refunded up to what was captured', async () => {
    const { gateway, charge, totals } = await provider();
    await gateway.perform('hold', charge(1000));
    expect(await gateway.perform('early', refund(1))).toEqual(failed);
    await gateway.perform('capture', capture(700));

    expect(await gateway.perform('first', refund(699))).toEqual(succeeded);
    expect(await gateway.perform('second', refund(2))).toEqual(failed);
    expect(await gateway.perform('third', refund(1))).toEqual(succeeded);
    expect(totals().refunded).toBe(700);
  });

  test('is at least 50¢, and so is its capture', async () => {
    const { gateway, charge } = await provider();
    expect(await gateway.perform('small', charge(49))).toEqual(failed);
    expect(await gateway.perform('hold', charge(50))).toEqual(succeeded);
    expect(await gateway.perform('capture', capture(49))).toEqual(failed);
  });

  test.each([
    ['approve', succeeded, 500],
    ['refuse', failed, 0],
  ])('that needs confirming follows the answer "%s"', async (answer, outcome, held) => {
    const { sandbox, gateway, charge, totals } = await provider({ behavior: 'needs_confirmation' });
    const { actionUrl } = await gateway.perform('order/1 hold', charge(500));
    expect(totals().held).toBe(0);

    await sandbox.confirm(actionUrl, answer);
    await sandbox.confirm(actionUrl, 'approve');

    expect(await gateway.lookUp('order/1 hold')).toEqual(outcome);
    expect(totals().held).toBe(held);
  });

  test.each([
    ['needs confirming', 'needs_confirmation', undefined],
    ['is pending', 'works', 'late'],
    ['has not arrived yet', 'works', 'drop_before'],
    ['failed', 'declined', undefined],
  ])('that %s is voided by a release', async (_, behavior, fault) => {
    const { sandbox, gateway, charge, totals } = await provider({ behavior });
    if (fault) sandbox.faults.next('authorize', fault);
    const { actionUrl } = await gateway.perform('hold', charge(500));

    expect(await gateway.perform('release', release)).toEqual(succeeded);
    expect(await gateway.perform('release again', release)).toEqual(succeeded);

    if (actionUrl) await sandbox.confirm(actionUrl);
    expect(await gateway.perform('hold', charge(500))).toEqual(failed);
    expect(await gateway.lookUp('hold')).toEqual(failed);
    expect(totals().held).toBe(0);
  });
});

describe('a key', () => {
  test('replays its first result, a failure too', async () => {
    const { sandbox, gateway, charge, totals } = await provider();
    sandbox.faults.next('authorize', 'decline');
    for (const [each, outcome] of [
      ['a', failed],
      ['a', failed],
      ['b', succeeded],
      ['b', succeeded],
    ]) {
      expect(await gateway.perform(each, charge(500))).toEqual(outcome);
    }
    expect(totals().held).toBe(500);
  });

  test('is refused with a different body, which is not a failure', async () => {
    const { gateway, charge, totals } = await provider();
    await gateway.perform('hold', charge(500));
    expect(await gateway.perform('hold', charge(600))).toEqual(unknown);
    expect(totals().held).toBe(500);
  });

  test('and the ledger survive a restart', async () => {
    const folder = mkdtempSync(join(tmpdir(), 'quadhop-ledger-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    const ledgerFile = join(folder, 'ledger.jsonl');
    const before = await provider({ ledgerFile });
    await before.gateway.perform('hold', before.charge(1000));
    before.sandbox.faults.next('capture', 'late');
    await before.gateway.perform('capture', capture(700));
    await before.sandbox.close();

    const after = await provider({ ledgerFile });
    onTestFinished(after.sandbox.close);

    expect(await after.gateway.perform('hold', before.charge(1000))).toEqual(succeeded);
    expect(await after.gateway.lookUp('capture')).toEqual(succeeded);
    expect(after.totals()).toMatchObject({ held: 1000, captured: 700 });
    expect(await after.gateway.perform('next', before.charge(500, 'another'))).toEqual(succeeded);
  });
});

describe('an answer that says nothing', () => {
  test.each([
    ['error_before', 0],
    ['drop_before', 0],
    ['hang_before', 0],
    ['error_after', 500],
    ['drop_after', 500],
    ['hang_after', 500],
  ])('(%s) is unknown, and repeating the key charges once', async (fault, heldAtFirst) => {
    const { sandbox, gateway, charge, totals } = await provider();
    const impatient = createHttpPaymentGateway({ url: sandbox.url, key, timeoutMs: 1000 });
    sandbox.faults.next('authorize', fault);

    expect(await impatient.perform('hold', charge(500))).toEqual(unknown);
    expect(totals().held).toBe(heldAtFirst);
    expect(await gateway.perform('hold', charge(500))).toEqual(succeeded);
    expect(totals().held).toBe(500);
  });

  test.each([
    '<html>Bad gateway</html>',
    '{"status":"failed"}',
    '{"status":"action_required","actionUrl":"javascript:alert(1)"}',
  ])('(%s) is unknown', async (body) => {
    const server = await listen((_request, response) => response.end(body));
    onTestFinished(server.close);
    expect(await createHttpPaymentGateway({ url: server.url, key }).lookUp('hold')).toEqual(unknown);
  });

  test('because our key is wrong is reported with its cause', async () => {
    const { sandbox, charge } = await provider();
    const onUnknown = vi.fn();
    const gateway = createHttpPaymentGateway({ url: sandbox.url, key: 'wrong', onUnknown });

    expect(await gateway.perform('hold', charge(500))).toEqual(unknown);
    expect(onUnknown.mock.lastCall[0].message).toContain('401');
    await expect(gateway.describeMethod(charge(500).method)).rejects.toThrow('401');
  });
});

test('under seeded faults the ledger holds exactly the operations that succeeded', async () => {
  const { sandbox, gateway, charge } = await provider();
  sandbox.faults.random({ fraction: 0.3, seed: 7 });
  let keys = 0;
  async function settle(each, request) {
    let outcome = unknown;
    while (outcome.status === 'unknown') outcome = await gateway.perform(each, request);
    return (outcome.status === 'pending' ? await gateway.lookUp(each) : outcome).status === 'succeeded';
  }
  const cents = fc.integer({ min: 1, max: 1200 });
  const steps = fc.array(fc.oneof(cents.map(capture), cents.map(refund), fc.constant(release)), {
    maxLength: 5,
  });

  await fc.assert(
    fc.asyncProperty(steps, async (requests) => {
      const hold = `key ${keys++}`;
      const sums = { authorize: (await settle(hold, charge(1000, hold))) ? 1000 : 0, capture: 0, refund: 0 };
      for (const request of requests) {
        const applied = await settle(`key ${keys++}`, { ...request, hold });
        if (applied && request.amountCents) sums[request.kind] += request.amountCents;
      }
      const { held, captured, refunded, released, openHolds } = sandbox.ledger.order(hold);
      expect({ authorize: held, capture: captured, refund: refunded }).toEqual(sums);
      expect(refunded).toBeLessThanOrEqual(captured);
      expect(captured + released + openHolds * 1000).toBe(held);
    }),
    { seed: 7, numRuns: 60 },
  );
  expect(sandbox.ledger.customer('ana')).toEqual(sandbox.ledger.total());
});
