import { binCodeSchema, binInputSchema, createBinQrPayload, getBinIdKey } from '@civic/contract';
import * as z from 'zod';
import type { Database } from '../../../database/connection';
import type { Dependencies } from '../../../dependencies';
import type { BinRow } from '../../bins/tables';
import { selectAreas } from '../../city/queries';
import { getPossibleIds, isDate, normalizeId } from '../cells/binIds';
import { activeCellSchema, CellProblem, createCellSchema } from '../cells/cellSchema';
import { createPositionSchema } from '../cells/coordinates';
import { convertLikeNumberCell, restoreDigits, RETYPE_ADVICE } from '../cells/numbers';
import { wardNoCellSchema } from '../cells/wardNo';
import { mapInSlices } from '../mapInSlices';
import type { Importer, PartialMatcher } from '../rows/importer';
import { upsertRecords } from './upsertRecords';

type StoredBin = Omit<BinRow, 'idKey'>;
type ImportedBin = Partial<StoredBin> & Pick<StoredBin, 'id' | 'wardNo' | 'lat' | 'lng'>;

/** The form allows both 32 and 0032, so a similar ID never identifies a bin. */
const partialMatcher: PartialMatcher<ImportedBin, StoredBin> = {
  getKeys: ({ id }) => getPossibleIds(id),
  isSameRecord: () => false,
  isAmbiguous: (row, storedBin) => getPossibleIds(row.id).includes(normalizeId(storedBin.id)),
  describeAmbiguity: ({ id }) =>
    `could be bin ${id}, changed by the spreadsheet. ${RETYPE_ADVICE} If it is a new bin, list both in the file.`,
};

export async function createBinImporter({ database }: Dependencies): Promise<Importer<ImportedBin, StoredBin>> {
  const storedRecords = await database
    .selectFrom('bins')
    .select(['id', 'qrPayload', 'wardNo', 'lat', 'lng', 'officerUid', 'active'])
    .execute();
  const storedIdsByKey = new Map(await mapInSlices(storedRecords, ({ id }) => [getBinIdKey(id), id] as const));
  const binIdsByPayload = new Map(storedRecords.map(({ id, qrPayload }) => [qrPayload, id]));

  const storedPayloadsById = new Map(storedRecords.map(({ id, qrPayload }) => [id, qrPayload]));

  const findNumberConflict = await createNumberConflictFinder(storedRecords);

  const idSchema = createCellSchema(restoreDigits)
    .pipe(binInputSchema.shape.id)
    .superRefine((id, context) => {
      const storedId = storedIdsByKey.get(getBinIdKey(id));
      if (id !== storedId && isDate(id))
        context.addIssue(`is a date: the spreadsheet has converted the bin number. ${RETYPE_ADVICE}`);
      if (storedId && isGroupedDifferently(id, storedId))
        context.addIssue(`cannot be told from bin ${storedId} when it is typed. Use that number or another one.`);
    });

  return {
    rowSchema: z
      .object({
        id: idSchema,
        wardNo: wardNoCellSchema,
        officerUid: (await createOfficerCellSchema(database)).optional(),
        qrPayload: createCellSchema((_text, originalText) => restoreDigits(originalText))
          .pipe(binCodeSchema)
          .optional(),
        active: activeCellSchema,
      })
      .and(createPositionSchema(await selectAreas(database))),
    storedRecords,
    getKey: ({ id }) => getBinIdKey(id),
    keyDescription: { fieldName: 'id', text: 'bin number' },
    partialMatcher,
    buildRecord: (row, storedBin) =>
      storedBin
        ? { ...storedBin, ...row, id: storedBin.id }
        : { qrPayload: createBinQrPayload(row.id), officerUid: null, active: true, ...row },
    checkRecord({ id, qrPayload }) {
      const storedPayload = storedPayloadsById.get(id) ?? qrPayload;
      if (qrPayload !== storedPayload && qrPayload === convertLikeNumberCell(storedPayload)) {
        const message = `is the saved payload ${storedPayload}, changed by the spreadsheet. ${RETYPE_ADVICE}`;
        return [{ fieldName: 'qrPayload', message }];
      }
      const isNewLabel = qrPayload !== storedPayloadsById.get(id);
      const numberConflict = isNewLabel && findNumberConflict({ id, qrPayload });
      if (numberConflict) return [{ fieldName: 'id', message: numberConflict }];
      const ownerId = binIdsByPayload.get(qrPayload) ?? id;
      binIdsByPayload.set(qrPayload, ownerId);
      return ownerId === id ? [] : [{ fieldName: 'id', message: `would have the same QR payload as bin ${ownerId}.` }];
    },
    saveRecords: (bins) => upsertRecords(database, 'bins', bins),
  };
}

type BinLabel = Pick<StoredBin, 'id' | 'qrPayload'>;

/**
 * A typed number that is another bin's payload would report that bin. The returned function describes such a conflict
 * with a stored label, or with one that it was given earlier.
 */
async function createNumberConflictFinder(storedLabels: BinLabel[]): Promise<(label: BinLabel) => string | undefined> {
  const idsByNumberKey = new Map<string, string>();
  const idsByPayloadKey = new Map<string, string>();

  function findConflict({ id, qrPayload }: BinLabel): string | undefined {
    const [numberKey, payloadKey] = [getBinIdKey(id), getBinIdKey(qrPayload)];
    const numberOwnerId = idsByNumberKey.get(payloadKey) ?? id;
    // A stored bin's number does not change, so a file that replaces its payload can repair an existing conflict.
    const payloadOwnerId = idsByNumberKey.has(numberKey) ? id : (idsByPayloadKey.get(numberKey) ?? id);
    idsByNumberKey.set(numberKey, id);
    idsByPayloadKey.set(payloadKey, id);
    if (numberOwnerId !== id) return `would have the number of bin ${numberOwnerId} as its QR payload.`;
    return payloadOwnerId === id ? undefined : `is the QR payload of bin ${payloadOwnerId}.`;
  }

  await mapInSlices(storedLabels, findConflict);
  return findConflict;
}

/** 1-11 and 11-1 have one key, but identify two bins. */
function isGroupedDifferently(firstId: string, secondId: string): boolean {
  const [firstGroups, secondGroups] = [firstId, secondId].map((id) =>
    /\d+(?:\D+\d+)+/.exec(id)?.[0].replace(/\D+/g, '-'),
  );
  return firstGroups !== undefined && secondGroups !== undefined && firstGroups !== secondGroups;
}

/** Builds the schema that converts an active official's username, email, uid or name to their uid. */
async function createOfficerCellSchema(database: Database): Promise<z.ZodType<string, string>> {
  const officials = await database
    .selectFrom('users')
    .select(['uid', 'username', 'email', 'name'])
    .where('role', '=', 'official')
    .where('active', '=', true)
    .execute();
  const getNameKey = (name: string): string => name.toLowerCase().replace(/[\s.]/g, '');
  const uidsByIdentifier = new Map(
    officials.flatMap(({ uid, username, email }) =>
      [uid, username, email].map((identifier) => [identifier.toLowerCase(), uid]),
    ),
  );
  const uidsByName = new Map<string, string | CellProblem>();
  for (const { uid, name } of officials) {
    const isShared = uidsByName.has(getNameKey(name));
    uidsByName.set(
      getNameKey(name),
      isShared ? new CellProblem('is the name of several officials. Give the username or email.') : uid,
    );
  }
  return createCellSchema(
    (text) =>
      uidsByIdentifier.get(text.toLowerCase()) ??
      uidsByName.get(getNameKey(text)) ??
      new CellProblem('is not the username, email or name of an active official.'),
  );
}
