// UNIMPLEMENTED(sos)
export interface CommandCentre {}
export const createCommandCentreClient = (_options: unknown): CommandCentre => ({});
