// UNIMPLEMENTED(sos)
export interface SosTables {}
