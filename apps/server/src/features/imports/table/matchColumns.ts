import { type ColumnMapping, IMPORT_FIELDS, type ImportDataset, type ImportField } from '@civic/contract';
import { type Column, findColumns, findEnglishField } from './headings';

export interface ColumnMatch {
  /** Has every field of the dataset. */
  mapping: ColumnMapping;
  /** The required fields without a column. */
  missingFields: ImportField[];
  /** Says what the user must choose before the rows can be checked. */
  choiceMessage: string | undefined;
}

/** Matches each field to a column by its heading, unless `chosenMapping` names one. */
export function matchColumns(
  dataset: ImportDataset,
  columns: Column[],
  chosenMapping: ColumnMapping = {},
): ColumnMatch {
  const mapping: ColumnMapping = {};
  const missingFields: ImportField[] = [];
  let choiceMessage: string | undefined;
  for (const field of IMPORT_FIELDS[dataset]) {
    const chosenName = chosenMapping[field.name];
    const englishField = findEnglishField(dataset, field);
    // A heading such as "పేరు" matches both fields. Its column is the English field's unless that has another.
    const availableColumns = columns.filter(({ name }) => !englishField || name !== mapping[englishField.name]);
    const [column, otherColumn] =
      chosenName === undefined
        ? findColumns(dataset, field, availableColumns)
        : columns.filter(({ name }) => name === chosenName);
    mapping[field.name] = column && !otherColumn ? column.name : null;
    if (otherColumn) choiceMessage ??= `More than one column could be ${field.label}. Choose the one to import.`;
    if (chosenName && !column)
      choiceMessage ??= `The column that was chosen for ${field.label} is not in this file. Choose another.`;
    if (field.isRequired && !column) missingFields.push(field);
  }
  if (missingFields.length > 0) {
    choiceMessage ??= `${describeMissingFields(missingFields)} Choose from the file’s columns, or add what is missing to the file.`;
  }
  return { mapping, missingFields, choiceMessage };
}

export function describeMissingFields(fields: ImportField[]): string {
  const labels = fields
    .map(({ label }) => label)
    .join(', ')
    .replace('Latitude, Longitude', 'the coordinates (Latitude and Longitude)');
  return `No column was found for ${labels}.`;
}
