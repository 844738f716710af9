import * as z from 'zod';

export const importDatasetSchema = z.enum([
  'bins',
  'wifi',
  'callbox',
  'toilet',
  'keyLocation',
  'contacts',
  'areas',
  'metrics',
]);

/** The datasets whose saved records can be downloaded, as a file that the import reads. */
export const exportDatasetSchema = importDatasetSchema.exclude(['bins', 'areas', 'metrics']);

export type ImportDataset = z.infer<typeof importDatasetSchema>;
export type ExportDataset = z.infer<typeof exportDatasetSchema>;

export interface ImportField {
  name: string;
  /** The column's heading in the template. */
  label: string;
  /** Whether a file must have the column, and each row a value in it. */
  isRequired: boolean;
  /** When a row needs a field that is not always required. */
  condition?: string;
  example: string;
}

const POSITION_FIELDS: ImportField[] = [
  { name: 'lat', label: 'Latitude', isRequired: true, example: '17.7412' },
  { name: 'lng', label: 'Longitude', isRequired: true, example: '83.3385' },
];
const WARD_FIELD: ImportField = { name: 'wardNo', label: 'Ward', isRequired: true, example: '18' };
const ACTIVE_FIELD: ImportField = { name: 'active', label: 'Active', isRequired: false, example: 'Yes or No' };

function createPoiFields(nameExample: string, teluguNameExample: string): ImportField[] {
  return [
    { name: 'name', label: 'Name', isRequired: true, example: nameExample },
    { name: 'nameTelugu', label: 'Name in Telugu', isRequired: false, example: teluguNameExample },
    ...POSITION_FIELDS,
    { name: 'details', label: 'Details', isRequired: false, example: 'Beside the main gate' },
    { name: 'detailsTelugu', label: 'Details in Telugu', isRequired: false, example: 'ప్రధాన గేటు పక్కన' },
    ACTIVE_FIELD,
  ];
}

export const IMPORT_FIELDS: Record<ImportDataset, ImportField[]> = {
  bins: [
    { name: 'id', label: 'Bin number', isRequired: true, example: '18-032' },
    WARD_FIELD,
    ...POSITION_FIELDS,
    { name: 'officerUid', label: 'Officer', isRequired: false, example: 'The officer’s username, email or name' },
    {
      name: 'qrPayload',
      label: 'QR payload',
      isRequired: false,
      example: 'Only for labels that were printed elsewhere',
    },
    ACTIVE_FIELD,
  ],
  wifi: createPoiFields('RK Beach promenade', 'ఆర్కే బీచ్ నడక దారి'),
  callbox: createPoiFields('Jagadamba Junction', 'జగదాంబ జంక్షన్'),
  toilet: createPoiFields('MVP Rythu Bazaar', 'ఎంవీపీ రైతు బజార్'),
  keyLocation: createPoiFields('King George Hospital', 'కింగ్ జార్జ్ ఆసుపత్రి'),
  contacts: [
    { name: 'department', label: 'Department', isRequired: true, example: 'Public Health' },
    { name: 'departmentTelugu', label: 'Department in Telugu', isRequired: false, example: 'ప్రజారోగ్యం' },
    { name: 'designation', label: 'Designation', isRequired: true, example: 'Chief Medical Officer' },
    { name: 'designationTelugu', label: 'Designation in Telugu', isRequired: false, example: 'ముఖ్య వైద్యాధికారి' },
    { name: 'phone', label: 'Phone', isRequired: false, condition: 'This or email', example: '0891 200 0101' },
    { name: 'email', label: 'Email', isRequired: false, condition: 'This or phone', example: 'health@example.org' },
    // A contact has one number, and many lists have a column each for landlines and mobiles.
    { name: 'mobile', label: 'Mobile (if no phone)', isRequired: false, example: '98480 22338' },
    ACTIVE_FIELD,
  ],
  areas: [
    { name: 'name', label: 'Name', isRequired: true, example: 'MVP Sector 4' },
    {
      name: 'nameTelugu',
      label: 'Name in Telugu',
      isRequired: false,
      condition: 'For new areas',
      example: 'ఎంవీపీ సెక్టార్ 4',
    },
    { name: 'locality', label: 'Locality', isRequired: true, example: 'MVP Colony' },
    {
      name: 'localityTelugu',
      label: 'Locality in Telugu',
      isRequired: false,
      condition: 'For new areas',
      example: 'ఎంవీపీ కాలనీ',
    },
    WARD_FIELD,
    ...POSITION_FIELDS,
    { name: 'postcode', label: 'PIN code', isRequired: false, condition: 'For new areas', example: '530017' },
  ],
  metrics: [
    { name: 'key', label: 'Figure', isRequired: false, example: 'Revenue or Street lighting' },
    {
      name: 'label',
      label: 'Month or status',
      isRequired: true,
      example: 'Dec 2026 for revenue, Working or Faulty for lights',
    },
    { name: 'value', label: 'Value', isRequired: true, example: '₹4,12,50,000, or the number of lights' },
  ],
};
