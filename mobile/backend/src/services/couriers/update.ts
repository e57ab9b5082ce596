import { Refusal, type Input } from '@quadhop/contract';
import { transaction } from '../../models';
import { announceAccount } from '../../sockets/announce';
import type { Viewer } from '../accounts/sessions';
import { lockSelf } from '../accounts/users';

export const updateCourier = (viewer: Viewer, { onDuty, introSeen }: Input<'updateCourier'>): Promise<void> =>
  transaction(async () => {
    const user = await lockSelf(viewer);
    if (user.courierStatus !== 'approved') throw new Refusal('not_courier');
    await user.update({
      onDuty: onDuty ?? user.onDuty,
      courierIntroSeen: introSeen ?? user.courierIntroSeen,
    });
    announceAccount(user);
  });
