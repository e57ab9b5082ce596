import { afterEach, expect, test, vi } from 'vitest';
import { sql } from '../../../mobile/backend/src/models';
import { clock, makePair, orderAt } from '../../support';
import { useServer } from '../../support/useServer';

const server = useServer();
afterEach(() => vi.unstubAllEnvs());

test.each(['UTC', 'Asia/Tokyo', 'America/Los_Angeles'])(
  'New York’s 25-hour Sunday is one day, and Monday starts a week, on a server in %s',
  async (zone) => {
    vi.stubEnv('TZ', zone);
    clock.set('2026-10-26T03:50Z');
    const { orderer, courier } = await makePair(server);
    const deliverAt = async (instant) => {
      clock.set(instant);
      await orderAt('delivered', orderer, courier);
      const { todayCents, weekCents } = await courier.call('getEarningTotals');
      return [todayCents, weekCents];
    };

    expect(await deliverAt('2026-10-26T03:50Z')).toEqual([320, 320]);
    expect(await deliverAt('2026-11-01T03:50Z')).toEqual([320, 320]);
    expect(await deliverAt('2026-11-01T04:10Z')).toEqual([320, 640]);
    expect(await deliverAt('2026-11-02T04:50Z')).toEqual([640, 960]);
    expect(await deliverAt('2026-11-02T05:00Z')).toEqual([320, 320]);
  },
);

test.each([
  'UPDATE earnings SET tip_cents = 1',
  'DELETE FROM earnings',
  'UPDATE payouts SET amount_cents = 1',
])('the database itself refuses to %s', async (statement) => {
  await expect(sql(statement)).rejects.toThrow('never change');
});
