export default {
  'POST /health-updates': ['citizen'],
  'GET /health-updates': ['citizen'],
  'GET /staff/health-updates': ['readHealth'],
  'GET /staff/health-updates/:uid': ['readHealth'],
};
