// UNIMPLEMENTED(records)
export async function createDemoHealthUpdates(_dependencies: unknown, _getUser: unknown) {}
