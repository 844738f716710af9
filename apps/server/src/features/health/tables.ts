// UNIMPLEMENTED(records)
export interface HealthTables {}
