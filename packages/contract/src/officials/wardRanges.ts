import { convertTeluguDigits, normalizeText } from '../validation/text';

const RANGE_PATTERN = /^(\d{1,3})(?:-(\d{1,3}))?$/;

export function normalizeWardNos(wardNos: number[]): number[] {
  return [...new Set(wardNos)].sort((a, b) => a - b);
}

/** Reads text such as "14-22, 26" or "Wards 14 to 22 and 26". Returns null if a part is neither a number nor a range. */
export function parseWardRanges(text: string): number[] | null {
  const parts = convertTeluguDigits(normalizeText(text))
    .replace(/wards?|and/gi, ' ')
    .replace(/\s*(?:\p{Pd}|to)\s*/giu, '-')
    .split(/[\s,;&]+/);

  const wardNos: number[] = [];
  for (const part of parts.filter(Boolean)) {
    const [, start, end = start] = RANGE_PATTERN.exec(part) ?? [];
    if (start === undefined || Number(start) > Number(end)) return null;
    for (let wardNo = Number(start); wardNo <= Number(end); wardNo++) wardNos.push(wardNo);
  }
  return normalizeWardNos(wardNos);
}

/** Example: "14–22, 26". */
export function formatWardRanges(wardNos: number[]): string {
  const ranges: { start: number; end: number }[] = [];
  for (const wardNo of normalizeWardNos(wardNos)) {
    const lastRange = ranges.at(-1);
    if (lastRange?.end === wardNo - 1) lastRange.end = wardNo;
    else ranges.push({ start: wardNo, end: wardNo });
  }
  return ranges.map(({ start, end }) => (start === end ? start : `${start}–${end}`)).join(', ');
}
