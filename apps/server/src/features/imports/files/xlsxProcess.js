// The child process of xlsx.ts: reads a workbook from stdin, and writes its sheets or a refusal code to stdout as JSON.
// It is JavaScript so that Node runs it without a loader, from src as from dist.
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { buffer } from 'node:stream/consumers';
// Unlike the `node` entry point, this one never inflates an entry beyond its declared size.
import readXlsxFile from 'read-excel-file/universal';

/** Excel shows 15 significant digits, which hides the rounding errors of formulas. */
const EXCEL_PRECISION = 15;
const ERROR_CELL_TYPE = /(<(?:\w+:)?c\b[^<>]*\st=)"e"/g;
/** Scripts write formulas without a result. Only in a cell of type "str" is an empty `<v>` a result. */
const UNCALCULATED_CELL =
  /<c (r="\w+")(?![^<>]*t="str"[^<>]*><f[^<]*(?:<\/f>)?<v)[^<>]*><f[^<]*(?:<\/f>)?(?:<v ?\/>|<v><\/v>)?<\/c>/g;
const INTEGER_CELL = /<c (r="\w+") s="(\d+)"(?: t="n")?><v>(\d+)<\/v><\/c>/g;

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

/** @param {Uint8Array} file */
function readWorksheets(file) {
  const entries = unzipSync(file, { filter: ({ name }) => name.startsWith('xl/worksheets/') });
  return Object.entries(entries).map(([path, bytes]) => ({ path, xml: strFromU8(bytes) }));
}

/**
 * Counts the rows that have a value, many times faster than parsing them.
 * @param {string} xml
 */
function countRows(xml) {
  return xml.split('</row>').filter((element) => /<v>[^<]|<is>/.test(element)).length;
}

/**
 * Returns, for each cell style, the number of digits to which a format such as 0000 pads an integer.
 * @param {Uint8Array} file
 */
function readPaddedLengths(file) {
  const [bytes] = Object.values(unzipSync(file, { filter: ({ name }) => name === 'xl/styles.xml' }));
  const xml = bytes ? strFromU8(bytes) : '';
  const lengthsByFormatId = new Map(
    xml.match(/<numFmt [^<]*/g)?.map((tag) => [getFormatId(tag), /formatCode="(0+)"/.exec(tag)?.[1]?.length]),
  );
  const styleTags = xml.split('<cellXfs')[1]?.match(/<xf\b[^<]*/g) ?? [];
  return styleTags.map((tag) => lengthsByFormatId.get(getFormatId(tag)));
}

/** @param {string} tag */
function getFormatId(tag) {
  return /numFmtId="(\d+)"/.exec(tag)?.[1];
}

/**
 * Returns `file` with text in the cells that the library reads differently from how a spreadsheet shows them.
 * It reads a formula that failed or has no result as empty, and ignores the leading zeros of a number format.
 * @param {Uint8Array} file
 * @param {{ path: string, xml: string }[]} worksheets
 */
function convertCellsToText(file, worksheets) {
  const paddedLengths = readPaddedLengths(file);
  const changedEntries = worksheets.flatMap(({ path, xml }) => {
    const convertedXml = xml
      .replace(ERROR_CELL_TYPE, '$1"str"')
      .replace(UNCALCULATED_CELL, '<c $1 t="str"><v>#UNCALCULATED!</v></c>')
      .replace(INTEGER_CELL, (cell, address, styleIndex, digits) => {
        const text = digits.padStart(paddedLengths[styleIndex] ?? 0, '0');
        return text === digits ? cell : `<c ${address} t="str"><v>${text}</v></c>`;
      });
    return convertedXml === xml ? [] : [[path, strToU8(convertedXml)]];
  });
  if (changedEntries.length === 0) return file;
  return zipSync({ ...unzipSync(file), ...Object.fromEntries(changedEntries) }, { level: 0 });
}

/**
 * A cell with only a time of day has a date before 1900.
 * @param {Date} date
 */
function formatDate(date) {
  if (date.getUTCFullYear() >= 1900) return date.toJSON().slice(0, 10);
  return new Date(Math.round(date.getTime() / 1000) * 1000).toJSON()?.slice(11, 16) ?? '#VALUE!';
}

/** @param {string | number | boolean | Date | null} value */
function formatCell(value) {
  if (value instanceof Date) return formatDate(value);
  if (typeof value === 'number') return String(Number(value.toPrecision(EXCEL_PRECISION)));
  return String(value ?? '');
}

/** @param {Uint8Array} file */
async function readWorkbook(file) {
  if (getExpandedBytes(file) > maxExpandedBytes) return 'tooLarge';
  const worksheets = readWorksheets(file);
  if (worksheets.some(({ xml }) => countRows(xml) > maxRowCount)) return 'tooManyRows';
  const sheets = await readXlsxFile(convertCellsToText(file, worksheets));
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
