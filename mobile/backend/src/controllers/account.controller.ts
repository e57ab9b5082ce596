import { toPage } from '../models';
import { presentLocation, presentMe } from '../presenters/account';
import { presentNotification } from '../presenters/notification';
import { confirmEmailChange, requestEmailChange } from '../services/accounts/email';
import { deleteLocation, listLocations, saveLocation } from '../services/accounts/locations';
import { changePassword } from '../services/accounts/passwords';
import { updateProfile } from '../services/accounts/profile';
import { savePushToken } from '../services/accounts/sessions';
import { readAccount } from '../services/accounts/users';
import { deleteAccount } from '../services/deletion/deleteAccount';
import { markInboxRead, readInbox } from '../services/notifications/inbox';
import { thenDone, thenShow, type Controllers } from './controller';

export const showMe = async ({ viewer }: { viewer: { id: string } }) =>
  presentMe(await readAccount(viewer.id));

export const thenMe = thenShow(showMe);

export const accountController = {
  getMe: showMe,
  updateMe: thenMe(updateProfile),
  changePassword: thenMe(changePassword),
  requestEmailChange: thenDone(requestEmailChange),
  confirmEmailChange: thenMe(confirmEmailChange),
  deleteMe: thenDone(deleteAccount),
  savePushToken: thenDone(savePushToken),

  listLocations: async ({ viewer }) => (await listLocations(viewer)).map(presentLocation),
  saveLocation: async ({ viewer, input }) => presentLocation(await saveLocation(viewer, input)),
  deleteLocation: thenDone(deleteLocation),

  async listNotifications({ viewer, input }) {
    const { rows, unreadCount } = await readInbox(viewer, input);
    return { ...toPage(rows, input, presentNotification), unreadCount };
  },
  readNotifications: thenDone(markInboxRead),
} satisfies Partial<Controllers>;
