const { startTemporaryServer } = require('@civic/server/temporaryServer');

module.exports = async function setup() {
  globalThis.temporaryServer = await startTemporaryServer();
  process.env.TEST_SERVER_URL = globalThis.temporaryServer.url;
};
