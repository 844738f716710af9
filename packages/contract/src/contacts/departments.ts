import type { Contact } from './schemas';

/** Maps each department to its Telugu name: that of the first of its `contacts` that has one. */
export function getTeluguDepartmentNames(contacts: readonly Contact[]): Map<string, string> {
  const teluguNames = new Map<string, string>();
  for (const { department, departmentTelugu } of contacts) {
    if (departmentTelugu && !teluguNames.has(department)) teluguNames.set(department, departmentTelugu);
  }
  return teluguNames;
}
