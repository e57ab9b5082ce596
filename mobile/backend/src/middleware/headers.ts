import cors from 'cors';
import helmet from 'helmet';

export const commonHeaders = [
  helmet.strictTransportSecurity(),
  helmet.xContentTypeOptions(),
  // Sign-in is by bearer token, never by cookie, so any origin may ask.
  cors({ maxAge: 7200, exposedHeaders: 'ETag' }),
];

/** These protect a page that a browser shows, and would only lengthen every answer of the API. */
export const pageHeaders = helmet({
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
});
