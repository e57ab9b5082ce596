import cors from 'cors';
import express, { type ErrorRequestHandler } from 'express';
import { User } from '../mobile/backend/src/models';
import type { Inbox } from './inbox';
import type { PanelActions, PanelState } from './preview/panel/state';
import { approveCourier, signInAs, TEST_PASSWORD, testLogins } from './seed/logins';
import { postSampleJobs } from './seed/orders';
import { listen, LOOPBACK } from './web/listen';

const SHOWN = 5;
const logins = Object.values(testLogins);

async function readState(inbox: Inbox): Promise<PanelState> {
  return {
    password: TEST_PASSWORD,
    logins,
    applicants: await User.findAll({
      attributes: ['name', 'email'],
      where: { courierStatus: 'pending' },
      order: [['appliedAt', 'DESC']],
      limit: SHOWN,
    }),
    mail: inbox.messages.slice(-SHOWN).reverse(),
    inboxUrl: inbox.webUrl,
  };
}

const explain: ErrorRequestHandler = (error: Error, _request, response, _next) => {
  response.status(400).json({ message: error.message });
};

/** Serves the panel that stands beside the app on a desktop. */
export function startPanel({
  port,
  apiUrl,
  appUrl,
  inbox,
}: {
  port: number;
  apiUrl: string;
  appUrl: string;
  inbox: Inbox;
}) {
  const actions: PanelActions = {
    async signIn({ email }) {
      const login = logins.find((each) => each.email === email);
      if (!login) throw new Error('That is not a test login.');
      return signInAs(apiUrl, login);
    },
    approve: ({ email }) => approveCourier(email),
    postJob: () => postSampleJobs(apiUrl, 1),
  };

  const origin = [appUrl, appUrl.replace('localhost', LOOPBACK)];
  const app = express().use(cors({ origin }), express.json(), (request, _response, next) => {
    // Other sites open in the developer's browser can reach loopback too.
    next(origin.includes(request.headers.origin ?? '') ? undefined : new Error(`Use the panel at ${appUrl}`));
  });
  app.get('/state', async (_request, response) => {
    response.json(await readState(inbox));
  });
  for (const [name, action] of Object.entries(actions)) {
    app.post(`/${name}`, async (request, response) => {
      response.json((await action(request.body)) ?? null);
    });
  }
  return listen(app.use(explain), { port });
}
