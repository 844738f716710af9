// Runs the API, the console, Metro for a phone and the browser preview. If one of them ends, all of them end.
import { concurrently } from 'concurrently';
import { networkInterfaces } from 'node:os';
import { toString as renderQrCode } from 'qrcode';
import waitOn from 'wait-on';
import { formatDemoAccounts } from '../apps/server/dev/demo/accounts';
import { readDevSettings } from '../apps/server/dev/settings';

const CONSOLE_PORT = 5173;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;
const VIRTUAL_INTERFACE_NAME = /^(docker|br-|bridge|veth|virbr|vmnet|vboxnet|utun|tun|tailscale)/i;

const apiPort = readDevSettings().PORT;
const consoleUrl = `http://localhost:${CONSOLE_PORT}/console/`;

function findLanAddress(): string | undefined {
  return Object.entries(networkInterfaces())
    .flatMap(([name, addresses = []]) => (VIRTUAL_INTERFACE_NAME.test(name) ? [] : addresses))
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

async function printSummary(): Promise<void> {
  await waitOn({ resources: [apiPort, CONSOLE_PORT, METRO_PORT, PREVIEW_PORT].map((port) => `tcp:localhost:${port}`) });
  const phoneUrl = `exp://${process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? findLanAddress() ?? 'localhost'}:${METRO_PORT}`;
  console.log(`
${await renderQrCode(phoneUrl, { type: 'terminal', small: true })}
Phone     ${phoneUrl} (scan the code with Expo Go, on the same Wi-Fi)
Preview   http://localhost:${PREVIEW_PORT}
Console   ${consoleUrl}
API       http://localhost:${apiPort} (sent mail at /dev/mail, push messages at /dev/push)

${formatDemoAccounts()}

Press Ctrl-C to stop.`);
}

const expoEnvironment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_PORT: String(apiPort) };
const { result } = concurrently(
  [
    {
      name: 'api',
      command: 'tsx watch --clear-screen=false apps/server/dev/main.ts',
    },
    { name: 'console', cwd: 'apps/console', command: `vite --port ${CONSOLE_PORT} --logLevel warn` },
    { name: 'phone', cwd: 'apps/mobile', command: `expo start --go --port ${METRO_PORT}`, env: expoEnvironment },
    {
      name: 'preview',
      cwd: 'apps/preview',
      command: `expo start --port ${PREVIEW_PORT}`,
      // Headless mode skips the download of React Native DevTools, which a browser does not need.
      env: { ...expoEnvironment, EXPO_UNSTABLE_HEADLESS: '1' },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: 'auto', padPrefix: true },
);

void printSummary();
process.exit(
  await result.then(
    () => 0,
    () => 1,
  ),
);
