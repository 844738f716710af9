import {
  type Area,
  type CityFilters,
  type CityRecord,
  type CityResource,
  type Coordinates,
  findNearestArea,
  formatCoordinates,
  type ImportDataset,
} from '@civic/contract';
import type { Icon } from '@phosphor-icons/react';
import type { ComponentType } from 'react';

/** One property of a record as text, for its panel, its table row and the notice of an edit conflict. */
export interface RecordProperty<Row> {
  label: string;
  format: (record: Row) => string;
  /** A `secondary` column is hidden in a narrow table. Without `column` the table omits the property. */
  column?: 'primary' | 'secondary';
}

export interface RecordDialogProps<Row extends CityRecord, Input> {
  recordType: RecordType<Row, Input>;
  /** Null for a new record. */
  record: Row | null;
  onSaved: (record: Row) => void;
  onClose: () => void;
}

/** What is particular to one of the city's lists. */
export interface RecordType<Row extends CityRecord, Input> {
  resource: CityResource<Row, Input>;
  pagePath: string;
  /** Filters that the user cannot remove. */
  fixedFilters?: CityFilters;
  importDataset?: ImportDataset;
  icon: Icon;
  noun: string;
  pluralNoun: string;
  /** One sentence that says where the app shows these records. */
  purpose: string;
  /** One sentence on what deactivation does. Absent if the records cannot be deactivated. */
  deactivationEffect?: string;
  searchLabel: string;
  title: RecordProperty<Row>;
  subtitle?: RecordProperty<Row>;
  properties: RecordProperty<Row>[];
  dialog: ComponentType<RecordDialogProps<Row, Input>>;
}

export const COORDINATES_PROPERTY: RecordProperty<Coordinates> = { label: 'Coordinates', format: formatCoordinates };

export function createNearestAreaProperty(areas: Area[]): RecordProperty<Coordinates> {
  return { label: 'Nearest area', column: 'secondary', format: (point) => findNearestArea(areas, point)?.name ?? '' };
}

export function listDetailProperties<Row extends CityRecord, Input>({
  subtitle,
  properties,
}: RecordType<Row, Input>): RecordProperty<Row>[] {
  return subtitle ? [subtitle, ...properties] : properties;
}
