import { Router } from 'express';
import type { ServerContext } from '../context';

export function reportRoutes(_context: ServerContext): Router {
  return Router();
}
