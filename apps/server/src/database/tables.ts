import type { AccountTables } from '../features/accounts/tables';
import type { AirQualityTables } from '../features/airQuality/tables';
import type { AuditTables } from '../features/audit/tables';
import type { BinTables } from '../features/bins/tables';
import type { CityTables } from '../features/city/tables';
import type { ComplaintTables } from '../features/complaints/tables';
import type { ContactTables } from '../features/contacts/tables';
import type { DashboardTables } from '../features/dashboard/tables';
import type { FollowingTables } from '../features/following/tables';
import type { HealthTables } from '../features/health/tables';
import type { NotificationTables } from '../features/notifications/tables';
import type { OverviewTables } from '../features/overview/tables';
import type { PhotoTables } from '../features/photos/tables';
import type { PoiTables } from '../features/pois/tables';
import type { PushTables } from '../features/push/tables';
import type { SosTables } from '../features/sos/tables';
import type { SystemStatusTables } from '../features/systemStatus/tables';
import type { TaxTables } from '../features/tax/tables';
import type { ToiletTables } from '../features/toilets/tables';
import type { WardBoundaryTables } from '../features/wardBoundaries/tables';

/** The schema after the latest migration. dialect.ts maps these names to snake_case. */
export interface Tables
  extends
    AccountTables,
    AirQualityTables,
    AuditTables,
    BinTables,
    CityTables,
    ComplaintTables,
    ContactTables,
    DashboardTables,
    FollowingTables,
    HealthTables,
    NotificationTables,
    PhotoTables,
    PoiTables,
    PushTables,
    SosTables,
    WardBoundaryTables,
    SystemStatusTables,
    OverviewTables,
    TaxTables,
    ToiletTables {}
