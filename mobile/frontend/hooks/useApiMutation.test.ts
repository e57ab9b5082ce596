import { happen, orderRequest, probe, start } from '../../../test/app/frame';
import { useKeyedMutation } from './useApiMutation';

test('a write keeps its key when the reply is lost, and takes a new one once the server has decided', async () => {
  const { server, campus, sam, sent } = await start(function useCancel() {
    return useKeyedMutation('cancelOrder');
  });
  const { id } = await happen(() => sam.call('createOrder', orderRequest(campus)));
  const cancel = () => happen(() => probe.seen.mutate({ id, chargeCents: 0 }));

  server.loseNextReply('cancelOrder');
  await cancel();
  await cancel();
  expect(probe.seen.data.status).toBe('cancelled');

  await cancel();
  await cancel();
  expect(probe.seen.error.code).toBe('wrong_status');

  const [lost, ...later] = sent('cancelOrder').map(({ args }) => args.key);
  expect(later[0]).toBe(lost);
  expect(new Set(later).size).toBe(3);
});
