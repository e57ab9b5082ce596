import { Router } from 'express';

export const linkRoutes = Router();
