export const OVERVIEW_STATES = {};
