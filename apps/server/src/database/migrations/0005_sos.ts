// UNIMPLEMENTED(sos)
export async function up() {}
