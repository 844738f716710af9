// UNIMPLEMENTED(complaints)
export async function up() {}
