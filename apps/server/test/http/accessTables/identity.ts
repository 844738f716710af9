import { EVERYONE, USERS } from '../callers';

export default {
  'POST /auth/forgot': EVERYONE,
  'POST /auth/reset': EVERYONE,
  'POST /auth/change-password': USERS,
  'POST /auth/change-email': ['citizen'],
  'POST /auth/delete-account': ['citizen'],
  'POST /me/profile': ['citizen'],
  'POST /me/language': USERS,
  'GET /privacy': EVERYONE,
  'GET /delete-account': EVERYONE,
  'POST /delete-account': EVERYONE,
  'GET /fonts/:fileName': EVERYONE,
};
