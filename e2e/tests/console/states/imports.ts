export const IMPORT_STATES = {};
