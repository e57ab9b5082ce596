import { requestCode } from '../services/accounts/codes';
import { endSessions } from '../services/accounts/sessions';
import { signInByCode, signInByPassword, type Admission } from '../services/accounts/signIn';
import { showMe } from './account.controller';
import { DONE, thenDone, type Controllers } from './controller';

const showSession = async ({ userId, token }: Admission) => ({
  token,
  me: await showMe({ viewer: { id: userId } }),
});

export const authController = {
  async signUp({ input: { email, name, phone } }) {
    await requestCode('sign_in', { email, signUp: { name, phone } });
    return DONE;
  },
  async requestCode({ input }) {
    await requestCode('sign_in', input);
    return DONE;
  },
  verifyCode: async ({ input }) => showSession(await signInByCode(input)),
  signIn: async ({ input }) => showSession(await signInByPassword(input)),
  signOut: thenDone((viewer) => endSessions({ id: viewer.sessionId })),
} satisfies Partial<Controllers>;
