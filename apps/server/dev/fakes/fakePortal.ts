import type { Portal, PortalUser } from '../../src/integrations/portal';
import { DEMO_PASSWORD, PORTAL_ACCOUNT } from '../demo/accounts';
import type { FakeContext } from './fakeContext';
import { createOutageError } from './outages';

/** A user migrates only once, so the demo account has numbered copies: portal_user1, portal_user2 and so on. */
const IDENTIFIER_PATTERN = new RegExp(`^(${PORTAL_ACCOUNT.username}\\d*)(?:@example\\.org)?$`);

export function createFakePortal({ outages }: FakeContext): Portal {
  function findUser(identifier: string): Promise<PortalUser | undefined> {
    if (outages.portal) return Promise.reject(createOutageError('portal', outages));
    const username = IDENTIFIER_PATTERN.exec(identifier.toLowerCase())?.[1];
    return Promise.resolve(username === undefined ? undefined : buildPortalUser(username));
  }

  return {
    async verifyCredentials({ identifier, password }) {
      const user = await findUser(identifier);
      return password === DEMO_PASSWORD ? user : undefined;
    },
    isUsernameTaken: async (username) => (await findUser(username)) !== undefined,
  };
}

function buildPortalUser(username: string): PortalUser {
  const email = `${username}@example.org`;
  return { id: `CP-${username}`, username, name: PORTAL_ACCOUNT.name, email, mobile: null, areaId: null };
}
