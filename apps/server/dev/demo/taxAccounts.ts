// UNIMPLEMENTED(records)
export async function createDemoTaxAccounts(_dependencies: unknown, _getUser: unknown) {}
