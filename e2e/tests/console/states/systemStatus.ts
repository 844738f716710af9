export const SYSTEM_STATUS_STATES = {};
