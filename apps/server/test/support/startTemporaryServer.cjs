const { fork } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');

/** Runs temporaryServer.ts in a child process. CommonJS, so that Jest's and Playwright's loaders both accept it. */
exports.startTemporaryServer = async function startTemporaryServer() {
  const child = fork(path.join(__dirname, 'temporaryServer.ts'), { execArgv: ['--import', 'tsx'], cwd: __dirname });
  const exitEvent = once(child, 'exit');

  async function readMessage() {
    const [message] = await Promise.race([once(child, 'message'), exitEvent.then(() => [])]);
    if (!message) throw new Error(`Temporary server exited: exitCode=${child.exitCode}`);
    return message;
  }

  return {
    ...(await readMessage()),
    /** Restores the demo data, ends the simulated outages and discards the sent messages. */
    async resetData() {
      child.send('resetData');
      await readMessage();
    },
    async stop() {
      child.disconnect();
      await exitEvent;
    },
  };
};
