export default {
  'POST /sos-alerts': ['citizen'],
  'GET /sos-alerts/:id': ['citizen'],
  'POST /sos-alerts/:id/position': ['citizen'],
  'POST /sos-alerts/:id/cancel': ['citizen'],

  'GET /staff/sos-alerts': ['handleSos'],
  'GET /staff/sos-alerts/active': ['handleSos'],
  'GET /staff/sos-alerts/events': ['handleSos'],
  'GET /staff/sos-alerts/:id': ['handleSos'],
  'POST /staff/sos-alerts/:id/acknowledge': ['handleSos'],
  'POST /staff/sos-alerts/:id/close': ['handleSos'],
};
