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

test('a catalog is written only when it has changed, and an unreadable one is fetched again', async () => {
  const area = storageArea('test');
  const saves = jest.spyOn(area, 'setItem');
  async function fetchPlaces({ queries }, answer) {
    const places = await queries.fetchQuery({ queryKey: queryKey('listPlaces'), queryFn: () => answer });
    await jest.advanceTimersByTimeAsync(1000);
    return places;
  }

  const running = await openAccountCache(area);
  for (const answer of [['Hall'], ['Hall'], ['Hall', 'Gym']]) await fetchPlaces(running, answer);
  expect(saves).toHaveBeenCalledTimes(2);
  expect(await fetchPlaces(await openAccountCache(area), ['Pool'])).toEqual(['Hall', 'Gym']);

  await area.setItem(saves.mock.lastCall[0], '{"state"');
  expect(await fetchPlaces(await openAccountCache(area), ['Barn'])).toEqual(['Barn']);
});
