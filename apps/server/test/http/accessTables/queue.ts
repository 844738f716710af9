import { OFFICIALS } from '../callers';

export default {
  'GET /staff/complaints/map': OFFICIALS,
  'GET /staff/complaints/export': ['assignComplaints'],
  'GET /staff/complaints/officers': ['assignComplaints'],
  'POST /staff/complaints/assignments': ['assignComplaints'],
  'POST /staff/complaints/:id/correct': ['assignComplaints'],
  'PUT /staff/complaints/:id/feed-photos/:photoId': ['assignComplaints'],
};
