import type { Request, Response } from 'express';
import morgan from 'morgan';
import { log } from '../log';

/** Logs the route's pattern and never the address, which may hold a private link. */
export const logRequests = morgan<Request, Response>((tokens, request, response) => {
  const route: { path?: string } | undefined = request.route;
  const ms = Number(tokens['response-time']?.(request, response));
  log.info({ method: request.method, route: route?.path, status: response.statusCode, ms });
  return undefined;
});
