// UNIMPLEMENTED(identity)
export const createFakePortal = (_context: unknown) => ({});
