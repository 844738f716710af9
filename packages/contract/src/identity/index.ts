// UNIMPLEMENTED(identity)
export {};
