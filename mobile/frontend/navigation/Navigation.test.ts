import { fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { BackHandler } from 'react-native';
import { happen, launch, openScreen, prepare, probe, start } from '../../../test/app/frame';

const orderId = randomUUID();
const notice = (opens, id = orderId) => ({ title: 'Riley accepted', body: 'On the way', opens, orderId: id });
const tap = (device, opens, id) => happen(() => device.push.tap({ data: notice(opens, id) }));

describe('a notification', () => {
  test.each([
    ['order', `OrderDetail ${orderId}`],
    ['job', `Job ${orderId}`],
    ['chat', `Chat ${orderId}`],
    ['courier', 'Courier'],
    ['earnings', 'Earnings'],
  ])('for “%s” is raised on the phone, and a tap opens its screen', async (opens, heading) => {
    const { server, sam, device } = await start();
    await happen(() => server.changeAccount(sam.me, { roles: ['orderer', 'courier'] }));
    await happen(() => server.notify(sam.me, notice(opens)));
    expect(device.push.shown).toMatchObject([{ title: 'Riley accepted', body: 'On the way' }]);

    await happen(() => device.push.tap(device.push.shown[0]));
    expect(openScreen()).toBe(heading);
  });

  test('that launched the app opens its screen', async () => {
    const { server, device } = prepare();
    device.push.onTap = (handler) => {
      handler({ data: notice('order') });
      return () => undefined;
    };
    await launch(server, device);
    expect(openScreen()).toBe(`OrderDetail ${orderId}`);
  });

  test('stays quiet when the settings say so, and for the chat being read', async () => {
    const { server, sam, device } = await start();
    await tap(device, 'chat');
    await happen(() => server.notify(sam.me, notice('order'), false));
    await happen(() => server.notify(sam.me, notice('chat')));
    expect(device.push.shown).toEqual([]);

    await happen(() => server.notify(sam.me, notice('chat', randomUUID())));
    expect(device.push.shown).toHaveLength(1);
  });

  test('that names no screen of ours opens nothing', async () => {
    const { device } = await start();
    await tap(device, 'elsewhere');
    expect(openScreen()).toBe('Home');
  });
});

test.each(['push-token', null])(
  'the app opens with push token %s, and saves one that it has',
  async (token) => {
    const { server, sam, device } = prepare();
    device.push.register.mockResolvedValue(token);
    await launch(server, device);
    expect(openScreen()).toBe('Home');
    expect(server.pushTokenOf(sam.me)).toBe(token ?? undefined);
    expect(device.push.register).toHaveBeenCalledTimes(1);
  },
);

test('the system’s back closes screens, returns to Home, and only then leaves the app', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const { device } = await start();
  const goBack = () => happen(listen.mock.lastCall[1]);

  await tap(device, 'job');
  await tap(device, 'courier');
  await tap(device, 'order');
  await tap(device, 'order', randomUUID());

  await goBack();
  expect(openScreen()).toBe(`OrderDetail ${orderId}`);
  await goBack();
  expect(openScreen()).toBe('Courier');
  await goBack();
  expect(openScreen()).toBe('Home');
  expect(await goBack()).toBe(false);
});

test('a screen that crashes offers a fresh start', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await start(() => {
    throw new Error('A fault in a screen');
  });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  log.mockRestore();

  probe.useMember = () => undefined;
  await happen(() => fireEvent.press(screen.getByRole('button', { name: 'Start again' })));
  expect(openScreen()).toBe('Home');
});
