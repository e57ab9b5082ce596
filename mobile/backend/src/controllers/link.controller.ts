import { ERRORS, isRefusal, parseOrRefuse, PRESENCE_MINUTES, PresenceInput } from '@quadhop/contract';
import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';
import { toRefusal } from '../middleware/errors';
import { renderLink, renderLinkError } from '../pages/link';
import { markOpened, type Link } from '../services/handoffs/links';
import { readCourierPortrait } from '../services/handoffs/portrait';
import { tellPresenceByLink } from '../services/handoffs/presence';
import { spendAllowance } from '../services/rateLimit';
import type { Exchange } from './controller';

export interface Visit extends Exchange {
  link: Link;
  path: string;
}

const AnswerForm = PresenceInput.extend({
  inMinutes: z.enum(PRESENCE_MINUTES.map(String), 'Choose when you will be there').transform(Number),
});

export async function showLink({ link, path, request, response }: Visit): Promise<void> {
  // A messenger fetches a link once, for its preview. Only a person's browser comes again.
  if ('again' in request.query) await markOpened(link);
  response.send(await renderLink(link, path));
}

export async function answerLink({ link, path, request, response }: Visit): Promise<void> {
  const typed: { inMinutes?: unknown; note?: unknown } = request.body ?? {};
  await markOpened(link);
  try {
    const answer = parseOrRefuse(AnswerForm, typed);
    await spendAllowance('linkAnswers', link.linkDigest);
    await tellPresenceByLink(link, answer);
    response.redirect(303, `${path}#answer`);
  } catch (error) {
    if (!isRefusal(error, 'invalid', 'rate_limited', 'wrong_status')) throw error;
    const unsent = {
      inMinutes: Number(typed.inMinutes),
      note: String(typed.note ?? ''),
      problem: error.message,
    };
    response.status(ERRORS[error.code][0]).send(await renderLink(link, path, unsent));
  }
}

export async function showPortrait({ link, response }: Visit): Promise<void> {
  const portrait = await readCourierPortrait(link);
  response.type('jpeg').send(portrait);
}

export const showLinkError: ErrorRequestHandler = (error, _request, response, _next) => {
  const refusal = toRefusal(error);
  response.status(ERRORS[refusal.code][0]).send(renderLinkError(refusal));
};
