import { endpointNames, endpoints, field, parseOrRefuse, Refusal, type Endpoint } from '@quadhop/contract';
import { Router, type Request, type Response } from 'express';
import type { Controllers, Exchange } from '../controllers/controller';
import { readJson, readPhoto } from '../middleware/body';
import { authenticate, type Viewer } from '../services/accounts/sessions';
import { spendAllowance } from '../services/rateLimit';

type AnyController = (call: Exchange & { viewer: Viewer | undefined; input: object }) => Promise<unknown>;

async function admit(endpoint: Endpoint, request: Request): Promise<Viewer | undefined> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const viewer = endpoint.public ? undefined : await authenticate(token);
  if (endpoint.method === 'get') return viewer;
  if (!viewer) await spendAllowance('signedOut', request.ip ?? '');
  else await spendAllowance(endpoint.upload ? 'uploads' : 'writes', viewer.id);
  return viewer;
}

async function readInput(endpoint: Endpoint, request: Request, response: Response): Promise<object> {
  const { id: text } = request.params;
  const id = text === undefined ? undefined : field.id.safeParse(text);
  if (id && !id.success) throw new Refusal('not_found');
  const path = id && { id: id.data };
  if (endpoint.upload) return { ...path, photo: await readPhoto(request, response) };
  if (!endpoint.input) return { ...path };
  const given = endpoint.method === 'get' ? request.query : await readJson(request, response);
  return { ...(parseOrRefuse(endpoint.input, given) as object), ...path };
}

/** A route for each row of the endpoint table: sign-in, rate limit, validation, then its controller. */
export function apiRoutes(controllers: Controllers): Router {
  const router = Router();
  for (const name of endpointNames) {
    const endpoint = endpoints[name];
    const controller = controllers[name] as AnyController;
    router[endpoint.method](endpoint.path, async (request, response) => {
      response.setHeader('Cache-Control', 'no-store');
      const viewer = await admit(endpoint, request);
      const input = await readInput(endpoint, request, response);
      const output = await controller({ viewer, input, request, response });
      if (response.headersSent) return;
      if (endpoint.output === 'jpeg') response.type('jpeg').send(output);
      else response.json(output);
    });
  }
  return router;
}
