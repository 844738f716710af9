import type { DashboardMetric } from '@civic/contract/phone';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../device/useNow';
import { useLanguage } from '../../i18n/i18n';
import { useAreasQuery } from '../city/cityQueries';
import { buildGrievanceView, buildStreetLightingView, buildToiletFeedbackView, buildWifiView } from './countViews';
import type { MetricView } from './metricView';
import { buildEnvironmentView, buildRevenueView } from './timeSeriesViews';

const VIEW_BUILDERS = {
  revenue: buildRevenueView,
  grievances: buildGrievanceView,
  toiletFeedback: buildToiletFeedbackView,
  environment: buildEnvironmentView,
  wifi: buildWifiView,
  streetLighting: buildStreetLightingView,
};

/** Returns null if the metric has no data. */
export function useMetricView({ key, series }: DashboardMetric): MetricView | null {
  const { t } = useTranslation();
  const context = { t, language: useLanguage(), now: useNow(), areas: useAreasQuery().data ?? [] };
  return VIEW_BUILDERS[key](series, context);
}
