import { LIMITS } from '@quadhop/contract';
import { Router, urlencoded } from 'express';
import { answerDeletionForm, showLegalPage } from '../controllers/legal.controller';

export const legalRoutes = Router()
  .get('/privacy', showLegalPage('privacy'))
  .get('/terms', showLegalPage('terms'))
  .get('/contact', showLegalPage('contact'))
  .get('/delete-account', showLegalPage('delete-account'))
  .post('/delete-account', urlencoded({ limit: LIMITS.bodyBytes }), answerDeletionForm);
