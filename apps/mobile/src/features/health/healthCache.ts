// UNIMPLEMENTED(records)
export async function cacheHealthUpdate(_queryClient: unknown, _entry: unknown) {}
