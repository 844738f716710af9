// UNIMPLEMENTED(records)
export const createFakeTaxSystem = (_context: unknown) => ({});
