import { Refusal } from '@quadhop/contract';
import { Router } from 'express';
import { sql } from '../models';

export const healthRoutes = Router()
  .get('/health', (_request, response) => {
    response.set('Cache-Control', 'no-store').json({ ok: true });
  })
  .get('/ready', async (_request, response) => {
    await sql('SELECT 1').catch(() => {
      throw new Refusal('unavailable', { message: 'The database does not answer' });
    });
    response.set('Cache-Control', 'no-store').json({ ok: true });
  });
