// UNIMPLEMENTED(records)
export interface AuditTables {}
