import { Router } from 'express';
import type { ServerContext } from '../context';

/** Mounted before the JSON parser: each route reads its own body, within its own limit. */
export function transferRoutes(_context: ServerContext): Router {
  return Router();
}
