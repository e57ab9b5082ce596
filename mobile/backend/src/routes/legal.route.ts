import { Router } from 'express';

export const legalRoutes = Router();
