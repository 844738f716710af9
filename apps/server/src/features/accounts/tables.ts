import type { Language, Permission, Role } from '@civic/contract';
import type { Generated, Selectable } from 'kysely';

export interface AccountTables {
  users: {
    uid: Generated<string>;
    username: string;
    /** Null until an invited official sets a password, and once a citizen's account is deleted. */
    passwordHash: string | null;
    /** Set on accounts that were migrated from the citizen portal. */
    portalUserId: string | null;
    name: string;
    email: string;
    mobile: string | null;
    areaId: string | null;
    language: Generated<Language>;
    role: Role;
    department: string | null;
    designation: string | null;
    wardNos: Generated<number[]>;
    permissions: Generated<Permission[]>;
    active: Generated<boolean>;
    createdAt: Date;
  };
  passwordResets: {
    uid: string;
    /** Null for the code of an invitation or of the create-admin command. */
    requestedAt: Date | null;
    // Null until the mail job has generated a code.
    codeHash: string | null;
    expiresAt: Date | null;
    attemptCount: Generated<number>;
  };
  rateLimits: { keyHash: Buffer; requestCount: number; expiresAt: Date };
  sessions: {
    tokenHash: Buffer;
    uid: string;
    createdAt: Date;
    /** Null for app sessions, which last until sign-out. */
    expiresAt: Date | null;
  };
}

export type UserRow = Selectable<AccountTables['users']>;
