import { Router } from 'express';
import { parseInput, parsePathId } from '../../validation.js';

/** Returns a router that lists and creates at `path`, and updates at `path`/:id, through the given services. */
export function createResourceRouter(
  context,
  path,
  { listItems, createItem, updateItem, newItemSchema, changesSchema },
) {
  return Router()
    .get(path, async ({ user }, response) => {
      response.json({ items: await listItems(context, user) });
    })
    .post(path, async ({ user, body }, response) => {
      response.status(201).json(await createItem(context, user, parseInput(newItemSchema, body)));
    })
    .patch(`${path}/:id`, async ({ user, params, body }, response) => {
      response.json(await updateItem(context, user, parsePathId(params.id), parseInput(changesSchema, body)));
    });
}
