/** Returns each route of an Express router as "METHOD /pattern". */
export function listRoutes(router) {
  return router.stack.flatMap(({ route, handle }) => {
    if (route) return Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`);
    return handle.stack ? listRoutes(handle) : [];
  });
}
