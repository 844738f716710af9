export default {
  'GET /staff/systems': ['manageStaff'],
  'GET /staff/systems/:system/deliveries': ['manageStaff'],
  'POST /staff/systems/:system/retry': ['manageStaff'],
  'POST /staff/complaints/:id/resend': ['assignComplaints'],
  'POST /staff/sos-alerts/:id/resend': ['handleSos'],
};
