export interface OverviewTables {}
