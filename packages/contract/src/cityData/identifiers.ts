import { convertTeluguDigits } from '../validation/text';

const MAX_IDENTIFIER_STEM_LENGTH = 60;

/** Returns the `id_key` of a bin's ID as people type it. "18-032", "bin 18 032" and "18032" are one bin. */
export function getBinIdKey(binId: string): string {
  return convertTeluguDigits(binId)
    .toUpperCase()
    .replace(/^BIN|[\s./_\p{Pd}]/gu, '');
}

/** Depends only on `binId`, so printed labels still scan if the bins are imported into a new database. */
export function createBinQrPayload(binId: string): string {
  return `CITYBIN:${getBinIdKey(binId)}`;
}

/** Example: "mvp-colony", or "mvp-colony-2" if that is in `existingIds`. */
export function createAreaId(name: string, existingIds: ReadonlySet<string>): string {
  return findUnusedIdentifier(getLatinWords(name).join('-') || 'area', existingIds);
}

/** Example: "brokenFootpath". */
export function createCategoryCode(name: string, existingCodes: ReadonlySet<string>): string {
  const code = getLatinWords(name)
    .map((word, index) => (index === 0 ? word : word.charAt(0).toUpperCase() + word.slice(1)))
    .join('');
  return findUnusedIdentifier(code || 'category', existingCodes);
}

function getLatinWords(name: string): string[] {
  const stem = name.slice(0, MAX_IDENTIFIER_STEM_LENGTH).toLowerCase();
  return stem.match(/[a-z\d]+/g) ?? [];
}

function findUnusedIdentifier(stem: string, takenIdentifiers: ReadonlySet<string>): string {
  let identifier = stem;
  for (let suffix = 2; takenIdentifiers.has(identifier); suffix += 1) identifier = `${stem}-${suffix}`;
  return identifier;
}
