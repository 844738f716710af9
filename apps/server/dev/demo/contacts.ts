import type { Dependencies } from '../../src/dependencies';

const DESIGNATIONS_BY_DEPARTMENT = {
  Administration: ['Commissioner', 'Additional Commissioner', 'Public Relations Officer'],
  'Public Health': ['Chief Medical Officer', 'Assistant Medical Officer', 'City Veterinary Officer'],
  'Water Supply': ['Superintending Engineer', 'Tanker Control Room'],
  Engineering: ['Chief Engineer', 'Executive Engineer, Roads', 'Executive Engineer, Street Lighting'],
  Revenue: ['Deputy Commissioner', 'Property Tax Help Desk'],
  'Town Planning': ['Chief City Planner', 'Building Permissions Desk'],
  Horticulture: ['Deputy Director'],
};

export async function createDemoContacts({ database }: Dependencies): Promise<void> {
  const contacts = Object.entries(DESIGNATIONS_BY_DEPARTMENT)
    .flatMap(([department, designations]) => designations.map((designation) => ({ department, designation })))
    .map((contact, index) => ({
      ...contact,
      phone: `0891 000 ${String(index + 1).padStart(4, '0')}`,
      email: `office${index + 1}@example.org`,
    }));
  await database.insertInto('contacts').values(contacts).execute();
}
