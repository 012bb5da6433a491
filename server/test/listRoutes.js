import { createRoutes } from '../src/routes/index.js';

// Express 5 does not keep a router's mount path, so every route is declared with its full path.
function listLayerRoutes({ route, handle }) {
  if (route) return Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`);
  return handle.stack?.flatMap(listLayerRoutes) ?? [];
}

/** Lists every route of the server, such as 'GET /checks/:id'. */
export function listRoutes(context) {
  return createRoutes(context).stack.flatMap(listLayerRoutes);
}
