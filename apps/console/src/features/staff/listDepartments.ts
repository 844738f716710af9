/** Returns the distinct departments of `records` in alphabetical order. */
export function listDepartments(records: { department?: string | null }[]): string[] {
  return [...new Set(records.flatMap(({ department }) => department ?? []))].sort((a, b) => a.localeCompare(b));
}
