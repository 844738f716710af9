import { type Permission, PERMISSIONS, type User, userSchema } from '@civic/contract';
import type { Dependencies } from '../../src/dependencies';
import { hashPassword } from '../../src/features/accounts/passwords';

export const DEMO_PASSWORD = 'demo1234';

/** Exists only in the fake portal until its first sign-in. */
export const PORTAL_ACCOUNT = {
  username: 'portal_user',
  name: 'Padmaja Varma',
  purpose: 'a resident who has only a citizen portal account',
};

interface DemoAccount {
  username: string;
  name: string;
  /** Accounts with a purpose are printed at start-up. */
  purpose?: string;
  areaId?: string;
  /** Present for officials. */
  designation?: string;
  department?: string;
  wardNos?: number[];
  permissions?: Permission[];
}

const CENTRAL_WARD_NOS = [14, 15, 16, 17, 18, 19, 20, 21, 22, 26, 27, 28];
const OUTER_WARD_NOS = [7, 8, 9, 66, 67, 96];

// prettier-ignore
const DEMO_ACCOUNTS: DemoAccount[] = [
  { username: 'citizen', name: 'Lakshmi Rao', purpose: 'a resident with past complaints', areaId: 'mvp-colony' },
  { username: 'ravi_teja', name: 'Ravi Teja', areaId: 'mvp-colony' },
  { username: 'sujatha', name: 'సుజాత పట్నాయక్', areaId: 'old-gajuwaka' },
  { username: 'officer', name: 'S. Naidu', purpose: 'works on assigned complaints',
    designation: 'Sanitary Inspector', department: 'Public Health', wardNos: CENTRAL_WARD_NOS },
  { username: 'supervisor', name: 'A. Kumari', purpose: 'assigns complaints',
    designation: 'Zonal Supervisor', wardNos: CENTRAL_WARD_NOS, permissions: ['assignComplaints'] },
  { username: 'operator', name: 'D. Prasad', purpose: 'answers SOS alerts in the console',
    designation: 'Command Centre Operator', permissions: ['handleSos'] },
  { username: 'health_officer', name: 'Dr. V. Sarma', purpose: 'reads health updates in the console',
    designation: 'Medical Officer', permissions: ['readHealth'] },
  { username: 'admin', name: 'G. Murthy', purpose: 'has every permission',
    designation: 'Deputy Commissioner', department: 'Administration', permissions: PERMISSIONS },
  { username: 'm_khan', name: 'M. Khan',
    designation: 'Assistant Engineer', department: 'Engineering', wardNos: CENTRAL_WARD_NOS },
  { username: 'p_devi', name: 'P. Devi',
    designation: 'Assistant Engineer', department: 'Engineering', wardNos: OUTER_WARD_NOS },
  { username: 'k_raju', name: 'K. Raju',
    designation: 'Sanitary Inspector', department: 'Public Health', wardNos: OUTER_WARD_NOS },
  { username: 'r_varma', name: 'R. Varma',
    designation: 'Horticulture Officer', department: 'Horticulture', wardNos: CENTRAL_WARD_NOS },
];

export type DemoUserLookup = (username: string) => User;

export async function createDemoUsers({ database, clock }: Dependencies): Promise<DemoUserLookup> {
  const passwordHash = await hashPassword(DEMO_PASSWORD);
  const rows = await database
    .insertInto('users')
    .values(
      DEMO_ACCOUNTS.map(({ purpose, ...account }, index) => ({
        ...account,
        passwordHash,
        email: `${account.username}@example.org`,
        mobile: String(9_000_000_017 + index),
        role: account.designation ? 'official' : 'citizen',
        createdAt: clock.now(),
      })),
    )
    .returningAll()
    .execute();
  return (username) => userSchema.parse(rows.find((row) => row.username === username));
}

export function formatDemoAccounts(): string {
  const lines = [...DEMO_ACCOUNTS, PORTAL_ACCOUNT].flatMap(({ username, purpose }) =>
    purpose ? `  ${username.padEnd(16)}${purpose}` : [],
  );
  return [`Demo accounts (password ${DEMO_PASSWORD}):`, ...lines].join('\n');
}
