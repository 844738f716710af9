// UNIMPLEMENTED(city)
export const createFakeSensorFeed = (_context: unknown) => ({});
