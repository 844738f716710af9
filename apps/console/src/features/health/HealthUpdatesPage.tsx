// UNIMPLEMENTED(records)
export const HealthUpdatesPage = () => null;
