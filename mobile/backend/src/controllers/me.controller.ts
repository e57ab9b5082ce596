import { presentMe } from '../presenters/account';
import { readAccount } from '../services/accounts/users';
import { thenShow, type Controllers } from './controller';

export const showMe = async ({ viewer }: { viewer: { id: string } }) =>
  presentMe(await readAccount(viewer.id));

export const thenMe = thenShow(showMe);

export const meController = { getMe: showMe } satisfies Partial<Controllers>;
