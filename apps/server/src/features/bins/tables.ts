// UNIMPLEMENTED(complaints)
export interface BinTables {}
