export interface SystemStatusTables {}
