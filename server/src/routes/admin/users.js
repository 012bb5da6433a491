import { newUserSchema, userChangesSchema } from '@midrail/rules/src/schemas/catalogue.js';
import { issuePasswordLink } from '../../services/passwordLinks.js';
import { createUser, listUsers, updateUser } from '../../services/users.js';
import { parsePathId } from '../../validation.js';
import { createResourceRouter } from './resourceRouter.js';

export function createUserRoutes(context) {
  const router = createResourceRouter(context, '/admin/users', {
    listItems: listUsers,
    createItem: createUser,
    updateItem: updateUser,
    newItemSchema: newUserSchema,
    changesSchema: userChangesSchema,
  });

  router.post('/admin/users/:id/password-link', async ({ user, params }, response) => {
    response.status(201).json(await issuePasswordLink(context, user, parsePathId(params.id)));
  });

  return router;
}
