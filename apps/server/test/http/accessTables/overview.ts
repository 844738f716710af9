export default {
  'GET /staff/overview': ['assignComplaints'],
};
