import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import express, { type ErrorRequestHandler, type Request, type Response, Router } from 'express';
import { z } from 'zod';
import { operationRequest, setupRequest } from '../../mobile/backend/src/gateways/payment.protocol';
import type { Bank, Operation } from './bank';
import type { Fault, Faults } from './faults';
import { readToken } from './methods';
import type { Setups } from './pages';

const origin = (request: Request) => `http://${request.socket.localAddress}:${request.socket.localPort}`;

function refuse(response: Response, status: number, error: string) {
  response.status(status).json({ error });
}

function answer(response: Response, { key, result }: Operation) {
  const actionUrl = `${origin(response.req)}/confirm/${encodeURIComponent(key)}`;
  response.json(result.status === 'action_required' ? { ...result, actionUrl } : result);
}

function loseAnswer(response: Response, fault: Fault) {
  if (fault.startsWith('error')) refuse(response, 503, 'The sandbox was told to fail.');
  if (fault.startsWith('drop')) response.destroy();
}

const badRequest: ErrorRequestHandler = (error, _request, response, next) => {
  if (error instanceof z.ZodError) refuse(response, 400, z.prettifyError(error));
  else if (error instanceof SyntaxError) refuse(response, 400, 'The body is not JSON.');
  else next(error);
};

/** The provider's side of docs/payment-protocol.md. */
export function apiRoutes(secret: string, bank: Bank, setups: Setups, faults: Faults) {
  const routes = Router();

  routes.use((request, response, next) => {
    if (request.headers.authorization === `Bearer ${secret}`) next();
    else refuse(response, 401, 'The key is missing or wrong.');
  }, express.json());

  routes.post('/setups', (request, response) => {
    const id = randomUUID();
    setups.set(id, setupRequest.parse(request.body));
    response.json({ url: `${origin(request)}/setup/${id}` });
  });

  routes.get('/methods/:token', (request, response) => {
    const method = readToken(request.params.token);
    if (method) response.json(method.details);
    else refuse(response, 404, 'There is no such token.');
  });

  routes.put('/operations/:key', ({ params: { key }, body }, response) => {
    const request = operationRequest.parse(body);
    const earlier = bank.operations.get(key);
    if (earlier && !isDeepStrictEqual(earlier.request, request)) {
      return refuse(response, 409, 'The key was already used for a different operation.');
    }
    const fault = faults.take(request.kind, earlier !== undefined);
    if (fault?.endsWith('_before')) return loseAnswer(response, fault);
    const step = fault === 'decline' ? 'decline' : fault === 'late' ? 'postpone' : 'perform';
    const operation = earlier ?? bank[step](key, request);
    if (fault?.endsWith('_after')) return loseAnswer(response, fault);
    answer(response, operation);
  });

  routes.get('/operations/:key', (request, response) => {
    const operation = bank.lookUp(request.params.key);
    if (operation) answer(response, operation);
    else refuse(response, 404, 'There is no such operation.');
  });

  return routes.use(badRequest);
}
