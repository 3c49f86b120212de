import { Router } from 'express';
import { requirePermission } from '../contracts/permissions.js';
import { createEditHandler } from './edits.js';

/** Creates `PUT` and `DELETE` on `<path>/:id` for a synced collection. `save` and `remove` take an Edit. */
export function createRecordRouter(context, { path, collection, permission, authorize, save, remove }) {
  const router = Router();
  router
    .route(`${path}/:id`)
    .all(requirePermission(permission))
    .put(createEditHandler(context, { collection, authorize, write: save }))
    .delete(createEditHandler(context, { collection, authorize, write: remove }));
  return router;
}
