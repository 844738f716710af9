export const CITY_DATA_STATES = {};
