import { Router } from 'express';
import { answerDeletionForm, showLegalPage } from '../controllers/legal.controller';
import { readForm } from '../middleware/body';

export const legalRoutes = Router()
  .get('/privacy', showLegalPage('privacy'))
  .get('/terms', showLegalPage('terms'))
  .get('/contact', showLegalPage('contact'))
  .get('/delete-account', showLegalPage('delete-account'))
  .post('/delete-account', readForm, answerDeletionForm);
