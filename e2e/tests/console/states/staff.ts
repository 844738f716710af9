export const STAFF_STATES = {};
