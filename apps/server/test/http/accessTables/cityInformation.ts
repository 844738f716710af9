import { USERS } from '../callers';

export default {
  'GET /pois': USERS,
  'GET /pois/catalog': USERS,
  'GET /air-quality': USERS,
  'GET /air-quality/sensors': USERS,
  'GET /dashboard': USERS,
  'GET /contacts': USERS,
  'GET /toilet-ratings': USERS,
  'POST /toilets/:id/feedback': ['citizen'],
  'GET /staff/toilet-comments': ['editCityData'],
};
