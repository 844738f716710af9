import { EVERYONE, OFFICIALS, USERS } from '../callers';

export default {
  'GET /': EVERYONE,
  'GET /console{/*pagePath}': EVERYONE,
  'GET /healthz': EVERYONE,
  'GET /readyz': EVERYONE,

  'POST /auth/register': EVERYONE,
  'POST /auth/login': EVERYONE,
  'POST /auth/console-login': EVERYONE,
  'POST /auth/logout': USERS,
  'GET /me': USERS,

  'GET /config': EVERYONE,
  'GET /areas': EVERYONE,
  'GET /categories': USERS,
  'GET /geocode': USERS,

  'POST /photos': USERS,
  'GET /photos/:id': USERS,
  'GET /photos/:id/thumbnail': USERS,

  'POST /complaints': ['citizen'],
  'GET /complaints': ['citizen'],
  'GET /complaints/:id': ['citizen'],
  'POST /complaints/:id/reopen': ['citizen'],

  'GET /bins/lookup': ['citizen'],
  'GET /sanitation-feed': ['citizen'],
  'GET /staff/bins': ['editCityData'],

  'GET /staff/tasks': OFFICIALS,
  'GET /staff/complaints': OFFICIALS,
  'GET /staff/complaints/counts': OFFICIALS,
  'GET /staff/complaints/:id': OFFICIALS,
  'GET /staff/complaints/:id/officers': ['assignComplaints'],
  'POST /staff/complaints/:id/assign': ['assignComplaints'],
  'POST /staff/complaints/:id/status': OFFICIALS,
};
