import { API_PREFIX, Refusal } from '@quadhop/contract';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { controllers } from './controllers';
import { answerError } from './middleware/errors';
import { logRequests } from './middleware/logging';
import { apiRoutes } from './routes/api.route';
import { healthRoutes } from './routes/health.route';
import { legalRoutes } from './routes/legal.route';
import { linkRoutes } from './routes/link.route';
import type { Settings } from './settings';

export function createApp(settings: Settings): Express {
  return (
    express()
      .set('trust proxy', settings.TRUSTED_PROXIES)
      .disable('etag')
      .use(logRequests)
      .use(
        helmet({
          contentSecurityPolicy: {
            useDefaults: false,
            directives: {
              defaultSrc: "'self'",
              styleSrc: "'unsafe-inline'",
              formAction: "'self'",
              frameAncestors: "'none'",
              baseUri: "'none'",
            },
          },
        }),
      )
      // Sign-in is by bearer token, never by cookie, so any origin may ask.
      .use(cors({ maxAge: 7200, exposedHeaders: 'ETag' }))
      .use(API_PREFIX, apiRoutes(controllers))
      .use(healthRoutes, linkRoutes, legalRoutes)
      .use((_request, _response, next) => next(new Refusal('not_found')))
      .use(answerError)
  );
}
