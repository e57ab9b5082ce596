import express from 'express';
import { listen } from '../../dev/web/listen';
import { PREVIEW_EXPORT } from './exportPreview';

/** Serves the exported app, which asks `/preview.json` where its API is. */
export const servePreview = (apiUrl: string) =>
  listen(
    express()
      .get('/preview.json', (_request, response) => {
        response.json({ apiUrl });
      })
      .use(express.static(PREVIEW_EXPORT))
      .use((_request, response) => response.sendFile('index.html', { root: PREVIEW_EXPORT })),
  );
