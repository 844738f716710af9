import type { Permission, Role } from '@civic/contract';
import type { Generated } from 'kysely';

export interface AccountTables {
  users: {
    uid: Generated<string>;
    username: string;
    passwordHash: string;
    name: string;
    email: string;
    mobile: string | null;
    areaId: string | null;
    role: Role;
    department: string | null;
    designation: string | null;
    wardNos: Generated<number[]>;
    permissions: Generated<Permission[]>;
    active: Generated<boolean>;
    createdAt: Date;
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
