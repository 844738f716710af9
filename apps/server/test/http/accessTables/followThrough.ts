import { USERS } from '../callers';

export default {
  'PUT /complaints/:id/rating': ['citizen'],
  'GET /similar-complaints': ['citizen'],
  'PUT /complaints/:id/follow': ['citizen'],
  'DELETE /complaints/:id/follow': ['citizen'],
  'GET /followed-complaints': ['citizen'],
  'GET /followed-complaints/:id': ['citizen'],
  'GET /notifications': USERS,
  'POST /notifications/:id/read': USERS,
  'PUT /me/push-token': USERS,
};
