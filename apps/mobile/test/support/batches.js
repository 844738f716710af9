// Jest loads and compiles React Native and the app again for each test file, which takes longer than most files' tests.
// The files of a batch run one after another on the same modules, as the tests of one file do.
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const TEST_DIRECTORY = path.resolve(__dirname, '..');
/** A module mock would reach the batch's other files. A file with other lasting changes declares `@isolated`. */
const ISOLATED_SOURCE_PATTERN = /jest\.mock\(|@isolated/;

/** Returns the test files that can share their modules, relative to the test directory. */
function listBatchedFiles() {
  return readdirSync(TEST_DIRECTORY, { recursive: true })
    .filter((fileName) => /\.test\.tsx?$/.test(fileName))
    .filter((fileName) => !ISOLATED_SOURCE_PATTERN.test(readFileSync(path.join(TEST_DIRECTORY, fileName), 'utf8')))
    .sort();
}

/** Defines the tests of the batch file `batchPath`. The files in its directory get the test files in turn. */
function defineBatch(batchPath) {
  const batchNames = readdirSync(path.dirname(batchPath)).filter((fileName) => fileName.endsWith('.js'));
  const batchIndex = batchNames.sort().indexOf(path.basename(batchPath));
  // Loaded outside every `describe`, so that their hooks apply to all files.
  require('./renderApp');
  require('./sessionHarness');
  for (const [fileIndex, fileName] of listBatchedFiles().entries()) {
    if (fileIndex % batchNames.length === batchIndex) describe(fileName, () => void require(`../${fileName}`));
  }
}

module.exports = { defineBatch, listBatchedFiles };
