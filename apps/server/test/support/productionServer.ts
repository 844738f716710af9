import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { onTestFinished, vi } from 'vitest';
import { startLoopbackServer } from './loopbackServer';

export const WAIT_OPTIONS = { timeout: 50_000, interval: 50 };

/** Runs the production build in a process of its own, with `settings` as its whole environment. */
export function spawnServer(settings) {
  const child = spawn(process.execPath, ['dist/main.js'], { env: settings });
  const exitCode = once(child, 'exit').then(([code]) => code);
  const logEntries = [];
  createInterface(child.stdout).on('line', (line) => logEntries.push(JSON.parse(line)));

  async function killProcess() {
    child.kill('SIGKILL');
    await exitCode;
  }
  onTestFinished(killProcess);
  return {
    child,
    exitCode,
    killProcess,
    logEntries,
    errorOutput: text(child.stderr),
    waitForLog: (prefix) => vi.waitUntil(() => logEntries.find(({ msg }) => msg.startsWith(prefix)), WAIT_OPTIONS),
  };
}

/** Every city system that `overrides` does not name is a loopback server that answers 503. */
export async function buildSettings(databaseUrl, overrides = {}) {
  const { baseUrl: unavailableUrl } = await startLoopbackServer((response) => response.writeHead(503).end());
  const citySystemSettings = ['GRIEVANCE', 'COMMAND_CENTRE', 'PORTAL', 'TAX', 'SENSORS'].flatMap((prefix) => [
    [`${prefix}_URL`, unavailableUrl],
    [`${prefix}_API_KEY`, 'test-key'],
  ]);
  return {
    ...Object.fromEntries(citySystemSettings),
    SMTP_URL: unavailableUrl.replace('http:', 'smtp:'),
    MAIL_FROM: 'city@example.org',
    TRUSTED_PROXY_COUNT: '0',
    PORT: '0',
    DATABASE_URL: databaseUrl,
    PHOTO_DIRECTORY: tmpdir(),
    SMS_LINE: '+910000000000',
    PAYMENT_URL: 'https://pay.example.org/',
    ...overrides,
  };
}
