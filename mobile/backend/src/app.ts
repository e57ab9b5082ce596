import { API_PREFIX, Refusal } from '@quadhop/contract';
import express, { type Express } from 'express';
import { controllers } from './controllers';
import { answerError } from './middleware/errors';
import { commonHeaders, pageHeaders } from './middleware/headers';
import { logRequests } from './middleware/logging';
import { apiRoutes } from './routes/api.route';
import { healthRoutes } from './routes/health.route';
import { legalRoutes } from './routes/legal.route';
import { linkRoutes } from './routes/link.route';
import type { Settings } from './settings';

export function createApp(settings: Settings): Express {
  return express()
    .set('trust proxy', settings.TRUSTED_PROXIES)
    .disable('etag')
    .use(logRequests, commonHeaders)
    .use(API_PREFIX, apiRoutes(controllers))
    .use(healthRoutes, pageHeaders, linkRoutes, legalRoutes)
    .use((_request, _response, next) => next(new Refusal('not_found')))
    .use(answerError);
}
