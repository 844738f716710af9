import type { Dependencies } from '../../src/dependencies';

const DEPARTMENTS = [
  {
    department: 'Administration',
    departmentTelugu: 'పరిపాలన',
    posts: [
      { designation: 'Commissioner', designationTelugu: 'కమిషనర్' },
      { designation: 'Additional Commissioner', designationTelugu: 'అదనపు కమిషనర్' },
      { designation: 'Public Relations Officer', designationTelugu: 'ప్రజా సంబంధాల అధికారి' },
    ],
  },
  {
    department: 'Public Health',
    departmentTelugu: 'ప్రజారోగ్యం',
    posts: [
      { designation: 'Chief Medical Officer', designationTelugu: 'ముఖ్య వైద్యాధికారి' },
      { designation: 'Assistant Medical Officer', designationTelugu: 'సహాయ వైద్యాధికారి' },
      { designation: 'City Veterinary Officer', designationTelugu: 'నగర పశువైద్యాధికారి' },
    ],
  },
  {
    department: 'Water Supply',
    departmentTelugu: 'నీటి సరఫరా',
    posts: [
      { designation: 'Superintending Engineer', designationTelugu: 'పర్యవేక్షక ఇంజినీర్' },
      { designation: 'Tanker Control Room', designationTelugu: 'ట్యాంకర్ కంట్రోల్ రూమ్' },
    ],
  },
  {
    department: 'Engineering',
    departmentTelugu: 'ఇంజినీరింగ్',
    posts: [
      { designation: 'Chief Engineer', designationTelugu: 'చీఫ్ ఇంజినీర్' },
      { designation: 'Executive Engineer, Roads', designationTelugu: 'కార్యనిర్వాహక ఇంజినీర్, రోడ్లు' },
      { designation: 'Executive Engineer, Street Lighting', designationTelugu: 'కార్యనిర్వాహక ఇంజినీర్, వీధి దీపాలు' },
    ],
  },
  {
    department: 'Revenue',
    departmentTelugu: 'రెవెన్యూ',
    posts: [
      { designation: 'Deputy Commissioner', designationTelugu: 'డిప్యూటీ కమిషనర్' },
      { designation: 'Property Tax Help Desk', designationTelugu: 'ఆస్తి పన్ను సహాయ కేంద్రం' },
    ],
  },
  {
    department: 'Town Planning',
    departmentTelugu: 'పట్టణ ప్రణాళిక',
    posts: [
      { designation: 'Chief City Planner', designationTelugu: 'ముఖ్య నగర ప్రణాళికాధికారి' },
      { designation: 'Building Permissions Desk', designationTelugu: 'భవన అనుమతుల విభాగం' },
    ],
  },
  {
    department: 'Horticulture',
    departmentTelugu: 'ఉద్యానవన శాఖ',
    posts: [{ designation: 'Deputy Director', designationTelugu: 'ఉప సంచాలకులు' }],
  },
];

export async function createDemoContacts({ database }: Dependencies): Promise<void> {
  const contacts = DEPARTMENTS.flatMap(({ posts, ...department }) =>
    posts.map((post) => ({ ...department, ...post })),
  ).map((contact, index) => ({
    ...contact,
    phone: `0891 000 ${String(index + 1).padStart(4, '0')}`,
    email: `office${index + 1}@example.org`,
  }));
  await database.insertInto('contacts').values(contacts).execute();
}
