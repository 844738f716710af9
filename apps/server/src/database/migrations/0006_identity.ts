// UNIMPLEMENTED(identity)
export async function up() {}
