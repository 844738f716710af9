// UNIMPLEMENTED(records)
export {};
