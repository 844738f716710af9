// UNIMPLEMENTED(records)
export interface TaxTables {}
