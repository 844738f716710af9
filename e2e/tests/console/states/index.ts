import { CITY_DATA_STATES } from './cityData';
import { CORE_STATES } from './core';
import { HEALTH_STATES } from './health';
import { IMPORT_STATES } from './imports';
import { NOTIFICATION_STATES } from './notifications';
import { OVERVIEW_STATES } from './overview';
import { SOS_STATES } from './sos';
import { STAFF_STATES } from './staff';
import { SYSTEM_STATUS_STATES } from './systemStatus';

/** Each function brings a new page to one state, for axe and the screenshots. */
export const CONSOLE_STATES = {
  ...CORE_STATES,
  ...SOS_STATES,
  ...HEALTH_STATES,
  ...NOTIFICATION_STATES,
  ...OVERVIEW_STATES,
  ...CITY_DATA_STATES,
  ...IMPORT_STATES,
  ...STAFF_STATES,
  ...SYSTEM_STATUS_STATES,
};
