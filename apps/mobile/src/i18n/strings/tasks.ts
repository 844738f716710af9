// UNIMPLEMENTED(complaints)
export {};
