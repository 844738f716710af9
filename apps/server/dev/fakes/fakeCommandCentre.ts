// UNIMPLEMENTED(sos)
export const createFakeCommandCentre = (_context: unknown) => ({});
