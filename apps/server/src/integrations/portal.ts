// UNIMPLEMENTED(identity)
export interface Portal {}
export const createPortalClient = (_options: unknown): Portal => ({});
