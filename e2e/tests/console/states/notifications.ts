export const NOTIFICATION_STATES = {};
