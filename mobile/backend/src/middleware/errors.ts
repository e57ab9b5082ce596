import { ERRORS, LIMITS, Refusal } from '@quadhop/contract';
import type { ErrorRequestHandler } from 'express';
import { ConnectionError } from 'sequelize';
import { log } from '../log';

export const bodyTooLarge = () =>
  new Refusal('too_large', { message: `Send at most ${LIMITS.bodyBytes / 1024} kB` });

/** What to tell the caller about any error. One that is our own fault is logged. */
export function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  // Express and its body parser mark a request that they cannot read with a 4xx status.
  const { status = 500 } = error as { status?: number };
  if (status === 413) return bodyTooLarge();
  if (status < 500) return new Refusal('invalid', { message: 'The request could not be read' });
  log.error({ err: error }, 'A request failed');
  return new Refusal(error instanceof ConnectionError ? 'unavailable' : 'internal');
}

export const answerError: ErrorRequestHandler = (error, _request, response, _next) => {
  const refusal = toRefusal(error);
  response.status(ERRORS[refusal.code][0]).json(refusal.body);
};
