import { z } from 'zod';
import { slotStorage, storageArea } from './storage';

const slot = { name: 'queue', version: 2, schema: z.array(z.int()), empty: [] };
const area = storageArea('test');
const afterRestart = () => slotStorage(area).open(slot);

test('changes asked for before the value is read build on it, in order', async () => {
  await afterRestart().set([1]);
  const stored = afterRestart();
  await Promise.all([2, 3, 4].map((entry) => stored.update((queue) => [...queue, entry])));
  expect(await afterRestart().read()).toEqual([1, 2, 3, 4]);
});

test.each([
  ['another version', '{"version":1,"value":[1]}'],
  ['the wrong shape', '{"version":2,"value":["one"]}'],
  ['a cut-off text', '{"version":2,"val'],
])('%s reads as empty', async (_case, text) => {
  await area.setItem(slot.name, text);
  expect(await afterRestart().read()).toEqual([]);
});
