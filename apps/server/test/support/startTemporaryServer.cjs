const { fork } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');

/** Runs temporaryServer.ts in a child process. CommonJS, so that Jest's and Playwright's loaders both accept it. */
exports.startTemporaryServer = async function startTemporaryServer() {
  const child = fork(path.join(__dirname, 'temporaryServer.ts'), { execArgv: ['--import', 'tsx'], cwd: __dirname });
  const exitEvent = once(child, 'exit');
  const [message] = await Promise.race([once(child, 'message'), exitEvent]);
  if (!message?.url) throw new Error(`Temporary server failed to start: exitCode=${child.exitCode}`);
  return {
    ...message,
    async stop() {
      child.disconnect();
      await exitEvent;
    },
  };
};
