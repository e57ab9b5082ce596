import { openAccountCache } from './queryCache';
import { queryKey } from './queryKeys';
import { storageArea } from './storage';

test('the cache is saved when a kept answer changes or goes, and not for any other query', async () => {
  const area = storageArea('test');
  const saves = jest.spyOn(area, 'setItem');
  const { queries } = await openAccountCache(area);
  const locations = queryKey('listLocations');
  async function afterRestart() {
    await jest.advanceTimersByTimeAsync(1000);
    return (await openAccountCache(area)).queries.getQueryData(locations);
  }

  queries.setQueryData(queryKey('listOpenJobs'), []);
  await afterRestart();
  expect(saves).not.toHaveBeenCalled();

  queries.setQueryData(locations, ['Dorm']);
  expect(await afterRestart()).toEqual(['Dorm']);

  queries.removeQueries({ queryKey: locations });
  expect(await afterRestart()).toBeUndefined();
});
