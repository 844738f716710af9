// UNIMPLEMENTED(city)
export interface SensorFeed {}
export const createSensorFeedClient = (_options: unknown): SensorFeed => ({});
