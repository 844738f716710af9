export default {
  'GET /staff/officials': ['manageStaff'],
  'POST /staff/officials': ['manageStaff'],
  'POST /staff/officials/:uid': ['manageStaff'],
  'POST /staff/officials/:uid/invitation': ['manageStaff'],
  'POST /staff/officials/:uid/deactivate': ['manageStaff'],
  'POST /staff/officials/:uid/reactivate': ['manageStaff'],
  'GET /staff/audit-log': ['manageStaff'],
};
