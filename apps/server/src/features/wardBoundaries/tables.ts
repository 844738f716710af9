export interface WardBoundaryTables {}
