import type * as z from 'zod';
import { type Official, type OfficialRequest, officialRequestSchema } from './schemas';

const fieldsSchema = officialRequestSchema.partial();
const { permissions: permissionsSchema, wardNos: wardNosSchema } = officialRequestSchema.shape;

/** An edit names only the fields that it changes, so it cannot undo another administrator's edit of other fields. */
export const officialEditSchema = fieldsSchema.extend({
  /** The lists that the edit started from. With them, only the items that the edit adds or removes are changed. */
  previousPermissions: permissionsSchema.optional(),
  previousWardNos: wardNosSchema.optional(),
});

export type OfficialChanges = z.infer<typeof fieldsSchema>;
export type OfficialEdit = z.infer<typeof officialEditSchema>;
type OfficialFields = Pick<Official, keyof OfficialRequest>;

/** Builds the edit that leads from `official`, as the form showed it when it opened, to `values`. */
export function buildOfficialEdit(official: OfficialFields, values: OfficialRequest): OfficialEdit {
  const { permissions: previousPermissions, wardNos: previousWardNos } = official;
  return { ...selectChangedFields(official, values), previousPermissions, previousWardNos };
}

/** Returns the fields of the stored `official` that `edit` changes, with their new values. */
export function getOfficialChanges(official: OfficialFields, edit: OfficialEdit): OfficialChanges {
  const { previousPermissions, previousWardNos, ...values } = edit;
  if (values.permissions && previousPermissions)
    values.permissions = permissionsSchema.parse(
      mergeListEdit(official.permissions, previousPermissions, values.permissions),
    );
  if (values.wardNos && previousWardNos)
    values.wardNos = wardNosSchema.parse(mergeListEdit(official.wardNos, previousWardNos, values.wardNos));
  return selectChangedFields(official, values);
}

function mergeListEdit<Item>(storedItems: Item[], previousItems: Item[], editedItems: Item[]): Item[] {
  const addedItems = editedItems.filter((item) => !previousItems.includes(item));
  const removedItems = previousItems.filter((item) => !editedItems.includes(item));
  return [...storedItems, ...addedItems].filter((item) => !removedItems.includes(item));
}

function selectChangedFields(official: OfficialFields, values: OfficialChanges): OfficialChanges {
  const changedFieldNames = officialRequestSchema
    .keyof()
    .options.filter((name) => name in values && serializeField(values[name]) !== serializeField(official[name]));
  return Object.fromEntries(changedFieldNames.map((name) => [name, values[name]]));
}

/** The order of a list has no meaning. */
function serializeField(value: OfficialChanges[keyof OfficialChanges]): string {
  return JSON.stringify(Array.isArray(value) ? [...value].sort() : value);
}
