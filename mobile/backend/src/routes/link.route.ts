import { Refusal } from '@quadhop/contract';
import { Router, type Request, type RequestHandler, type Response } from 'express';
import {
  answerLink,
  showLink,
  showLinkError,
  showPortrait,
  type Visit,
} from '../controllers/link.controller';
import { readForm } from '../middleware/body';
import { LINK_SCRIPT } from '../pages/link';
import { findLink, LINK_PATH } from '../services/handoffs/links';
import { spendAllowance } from '../services/rateLimit';

/** The address is the secret. Helmet already keeps it out of the Referer header. */
const keepPrivate: RequestHandler = (_request, response, next) => {
  response.set({ 'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex, nofollow, noarchive' });
  next();
};

const withLink =
  (controller: (visit: Visit) => Promise<void>) =>
  async (request: Request<{ token: string }>, response: Response) => {
    const { token } = request.params;
    await spendAllowance('linkVisits', request.ip ?? '');
    const link = await findLink(token);
    await spendAllowance('linkReads', link.linkDigest);
    await controller({ link, path: `${LINK_PATH}/${token}`, request, response });
  };

export const linkRoutes = Router()
  .use(LINK_PATH, keepPrivate)
  .get(LINK_SCRIPT.path, (_request, response) => response.type('js').send(LINK_SCRIPT.source))
  .get(`${LINK_PATH}/:token`, withLink(showLink))
  .post(`${LINK_PATH}/:token`, readForm, withLink(answerLink))
  .get(`${LINK_PATH}/:token/courier`, withLink(showPortrait))
  .use(LINK_PATH, (_request, _response, next) => next(new Refusal('not_found')))
  .use(LINK_PATH, showLinkError);
