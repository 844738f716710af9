import { sql } from 'kysely';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect } from 'vitest';
import { issueAdministratorCode } from '../../src/features/officials/issueAdministratorCode';
import { createAdministrator, readAuditLog, redeemCode } from '../support/officials';
import { startSecondInstance } from '../support/sos';
import { test } from '../support/testServer';
import { createCitizen, createOfficial, NEW_PASSWORD, signInAs } from '../support/users';

const PROFILE = { username: 'g_murthy', name: 'G. Murthy', email: 'murthy@example.org' };
const PROFILE_ARGUMENTS = Object.entries(PROFILE).flatMap(([name, value]) => [`--${name}`, value]);

function runCommand(commandArguments, env = {}) {
  return promisify(execFile)(process.execPath, ['dist/createAdmin.js', ...commandArguments], { env });
}

test('creates an administrator in an empty database, given only DATABASE_URL', async ({ testServer, databaseUrl }) => {
  await sql`drop schema public, graphile_worker cascade; create schema public`.execute(testServer.database);

  const { stdout } = await runCommand(PROFILE_ARGUMENTS, { DATABASE_URL: databaseUrl });

  // The command reads the system clock, and so does this instance.
  const server = await startSecondInstance(testServer, databaseUrl);
  await redeemCode(server, PROFILE.email, /\d{8}/.exec(stdout)[0]);
  expect((await signInAs(server, PROFILE.username, NEW_PASSWORD)).user.permissions).toEqual(['manageStaff']);
});

test('names the missing and invalid options', async () => {
  await expect(runCommand(['--email', 'murthy'])).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Missing or invalid: --username, --email'),
  });
});

test('restores a deactivated official as an administrator', async ({ testServer }) => {
  const { username } = await createOfficial(testServer, { active: false, permissions: ['handleSos'] });

  const { email, code } = await issueAdministratorCode(testServer, { username });

  await redeemCode(testServer, email, code);
  expect((await signInAs(testServer, username, NEW_PASSWORD)).user.permissions).toEqual(['handleSos', 'manageStaff']);
});

test('a second run with the same options issues a new code', async ({ testServer }) => {
  await issueAdministratorCode(testServer, PROFILE);
  testServer.clock.advanceBy({ days: 1 });

  const { email, code } = await issueAdministratorCode(testServer, PROFILE);

  await expect(redeemCode(testServer, email, code)).resolves.toBeUndefined();
});

test('logs its changes without an actor', async ({ testServer }) => {
  const { username } = await createOfficial(testServer);

  await issueAdministratorCode(testServer, { username });

  expect(await readAuditLog(await createAdministrator(testServer))).toMatchObject([
    { action: 'issueAdministratorCode', actorName: null, subjectName: 'S. Naidu' },
    { action: 'changePermissions', actorName: null, details: { before: [], after: ['manageStaff'] } },
  ]);
});

test.for([
  [{ username: 'lakshmi' }, 'A resident has username=lakshmi'],
  [{ username: 'unknown' }, 'add --name and --email'],
  [{ ...PROFILE, email: 'lakshmi@example.org' }, 'An account with another username has email=lakshmi@example.org'],
  [{ ...PROFILE, username: 's_naidu' }, 'An official with another email has username=s_naidu'],
])('refuses %j', async ([options, expectedMessage], { testServer }) => {
  await createCitizen(testServer, { username: 'lakshmi', email: 'lakshmi@example.org' });
  await createOfficial(testServer, { username: 's_naidu' });

  await expect(issueAdministratorCode(testServer, options)).rejects.toThrow(expectedMessage);
});
