// The child process of xlsx.ts: reads a workbook from stdin, and writes its sheets or a refusal code to stdout as JSON.
// It is JavaScript so that Node runs it without a loader, from src as from dist.
import { strFromU8, unzipSync } from 'fflate';
import { buffer } from 'node:stream/consumers';
// Unlike the `node` entry point, this one never inflates an entry beyond its declared size.
import readXlsxFile from 'read-excel-file/universal';

/** Excel shows 15 significant digits, which hides the rounding errors of formulas. */
const EXCEL_PRECISION = 15;

const { maxExpandedBytes, maxRowCount, maxColumnCount } = JSON.parse(process.argv[2]);

/** @param {Uint8Array} file */
function getExpandedBytes(file) {
  let byteCount = 0;
  unzipSync(file, {
    filter({ originalSize }) {
      byteCount += originalSize;
      return false;
    },
  });
  return byteCount;
}

/**
 * Counts each sheet's rows that have a value, many times faster than parsing them.
 * @param {Uint8Array} file
 */
function getRowCounts(file) {
  const worksheets = unzipSync(file, { filter: ({ name }) => name.startsWith('xl/worksheets/') });
  return Object.values(worksheets).map((bytes) => {
    const rowElements = strFromU8(bytes).split('</row>');
    return rowElements.filter((element) => /<v>[^<]|<is>/.test(element)).length;
  });
}

/** @param {string | number | boolean | Date | null} value */
function formatCell(value) {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '#VALUE!';
  if (typeof value === 'number') return String(Number(value.toPrecision(EXCEL_PRECISION)));
  return String(value ?? '');
}

/** @param {Uint8Array} file */
async function readWorkbook(file) {
  if (getExpandedBytes(file) > maxExpandedBytes) return 'tooLarge';
  if (getRowCounts(file).some((rowCount) => rowCount > maxRowCount)) return 'tooManyRows';
  const sheets = await readXlsxFile(file);
  if (sheets.some(({ data }) => data.some((values) => values.length > maxColumnCount))) return 'tooManyColumns';
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.flatMap((values, index) =>
      values.some((value) => value !== null) ? [{ rowNumber: index + 1, cells: values.map(formatCell) }] : [],
    ),
  }));
}

const output = await readWorkbook(await buffer(process.stdin)).catch(() => 'unreadable');
process.stdout.write(JSON.stringify(output));
