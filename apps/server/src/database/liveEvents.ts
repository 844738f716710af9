// UNIMPLEMENTED(sos)
export interface LiveEvents {}
export const createLiveEvents = (_databaseUrl: string, _logger: unknown): LiveEvents => ({});
