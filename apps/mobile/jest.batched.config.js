// The configuration of `npm test`: the same tests as in jest.config.js, with most Android files run in batches.
const config = require('./jest.config');
const { listBatchedFiles } = require('./test/support/batches');

const [androidProject, iosProject] = config.projects;
const testMatch = [
  ...androidProject.testMatch,
  '<rootDir>/test/batches/*.js',
  ...listBatchedFiles().map((fileName) => `!**/test/${fileName}`),
];

module.exports = { ...config, projects: [{ ...androidProject, testMatch }, iosProject] };
