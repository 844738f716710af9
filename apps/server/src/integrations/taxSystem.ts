// UNIMPLEMENTED(records)
export interface TaxSystem {}
export const createTaxClient = (_options: unknown): TaxSystem => ({});
