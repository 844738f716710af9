// UNIMPLEMENTED(complaints)
export async function createDemoBins(_dependencies: unknown, _getUser: unknown) {}
