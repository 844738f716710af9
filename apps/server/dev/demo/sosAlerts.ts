// UNIMPLEMENTED(sos)
export async function createDemoSosAlerts(_dependencies: unknown, _getUser: unknown) {}
