// UNIMPLEMENTED(records)
export async function up() {}
