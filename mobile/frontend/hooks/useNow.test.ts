import { happen, pass, probe, start } from '../../../test/app/frame';
import { act } from '@testing-library/react-native';
import { useAppNavigation } from './useAppNavigation';
import { useNow } from './useNow';

test('the time stands still on a covered screen, and catches up on return', async () => {
  await start(() => ({ now: useNow(1000), navigation: useAppNavigation() }));
  await pass(5000);
  expect(Date.now() - probe.seen.now).toBeLessThan(1000);

  await happen(() => probe.seen.navigation.navigate('Inbox'));
  const covered = probe.seen.now;
  await pass(5000);
  expect(probe.seen.now).toBe(covered);

  const returned = Date.now();
  await act(async () => probe.seen.navigation.getParent().goBack());
  expect(probe.seen.now).toBe(returned);
});
