export default {
  'POST /staff/complaints/:id/resend': ['assignComplaints'],
};
