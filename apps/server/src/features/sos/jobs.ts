// UNIMPLEMENTED(sos)
export const sosJobs: never[] = [];
