export default {
  'POST /tax-accounts/lookup': ['citizen'],
  'POST /tax-accounts': ['citizen'],
  'GET /tax-accounts/summary': ['citizen'],
  'POST /tax-accounts/:id/delete': ['citizen'],
  'POST /tax-accounts/:id/restore': ['citizen'],
};
