module.exports = async function teardown() {
  await globalThis.temporaryServer.stop();
};
