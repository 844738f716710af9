// UNIMPLEMENTED(sos)
export {};
