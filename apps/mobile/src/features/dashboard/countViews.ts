import { formatPercentage, GRIEVANCE_OUTCOMES, type MetricSeries } from '@civic/contract/phone';
import type { TFunction } from 'i18next';
import { type ChartPoint, formatNumber } from '../../ui/charts/chartData';
import { getLocalName } from '../city/cityLabels';
import type { MetricContext, MetricView } from './metricView';

const OUTCOME_COLORS = {
  fixedOnTime: 'success',
  fixedLate: 'rating',
  open: 'info',
  overdue: 'danger',
  notFixed: 'inputBorder',
} as const;

export function buildGrievanceView(series: MetricSeries, { t }: MetricContext): MetricView | null {
  const totalCount = sumValues(series);
  if (totalCount === 0) return null;
  const onTimeCount = getValue(series, 'fixedOnTime');
  // A complaint that is not yet due, or that was closed without a fix, is neither on time nor late.
  const decidedCount = onTimeCount + getValue(series, 'fixedLate') + getValue(series, 'overdue');
  const headline =
    decidedCount === 0
      ? { figure: formatNumber(totalCount), qualifier: t('dashboard.grievances.received') }
      : {
          figure: formatPercentage(onTimeCount / decidedCount),
          qualifier: t('dashboard.grievances.onTime'),
          fraction: onTimeCount / decidedCount,
          note: `${formatNumber(totalCount)} ${t('dashboard.grievances.received')}`,
        };

  return {
    ...headline,
    unitLabel: t('dashboard.grievances.unit'),
    points: GRIEVANCE_OUTCOMES.map((outcome) => ({
      ...createCountPoint(t, t(`dashboard.grievances.outcomes.${outcome}`), getValue(series, outcome), totalCount),
      color: OUTCOME_COLORS[outcome],
    })),
  };
}

export function buildToiletFeedbackView(series: MetricSeries, { t }: MetricContext): MetricView | null {
  const totalCount = sumValues(series);
  if (totalCount === 0) return null;
  const starTotal = series.reduce((sum, { label, value }) => sum + Number(label) * value, 0);

  return {
    figure: (starTotal / totalCount).toFixed(1),
    qualifier: t('dashboard.toiletFeedback.outOfFive'),
    unitLabel: t('dashboard.toiletFeedback.unit'),
    points: series.map(({ label, value }) => ({
      ...createCountPoint(t, t('rating.starCount', { count: Number(label) }), value, totalCount),
      axisLabel: label,
    })),
  };
}

export function buildWifiView(series: MetricSeries, { t, language, areas }: MetricContext): MetricView | null {
  const totalCount = sumValues(series);
  if (totalCount === 0) return null;
  const namesByLabel = new Map(areas.map((area) => [area.id, getLocalName(area, language)]));
  namesByLabel.set('outsideCity', t('city.outsideCity'));

  return {
    figure: formatNumber(totalCount),
    qualifier: t('dashboard.wifi.hotspots', { count: totalCount }),
    unitLabel: t('dashboard.wifi.unit'),
    points: series.map(({ label, value }) => ({
      label: namesByLabel.get(label) ?? t('city.area'),
      value,
      valueText: `${formatNumber(value)} ${t('dashboard.wifi.hotspots', { count: value })}`,
    })),
  };
}

export function buildStreetLightingView(series: MetricSeries, { t }: MetricContext): MetricView | null {
  const workingCount = getValue(series, 'working');
  const faultyCount = getValue(series, 'faulty');
  const totalCount = workingCount + faultyCount;
  if (totalCount === 0) return null;

  return {
    figure: formatPercentage(workingCount / totalCount),
    qualifier: t('dashboard.streetLighting.ofTotal', { total: formatNumber(totalCount) }),
    fraction: workingCount / totalCount,
    unitLabel: t('dashboard.streetLighting.unit'),
    points: [
      createCountPoint(t, t('dashboard.streetLighting.working'), workingCount, totalCount),
      { ...createCountPoint(t, t('dashboard.streetLighting.faulty'), faultyCount, totalCount), color: 'rating' },
    ],
  };
}

function sumValues(series: MetricSeries): number {
  return series.reduce((sum, { value }) => sum + value, 0);
}

function getValue(series: MetricSeries, label: string): number {
  return series.find((point) => point.label === label)?.value ?? 0;
}

function createCountPoint(t: TFunction, label: string, count: number, totalCount: number): ChartPoint {
  return {
    label,
    value: count,
    valueText: t('dashboard.share', { part: formatNumber(count), total: formatNumber(totalCount) }),
  };
}
