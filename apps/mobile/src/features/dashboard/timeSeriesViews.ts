import {
  abbreviateRupees,
  formatCityDate,
  formatInstant,
  getCityDayOffset,
  RUPEES_PER_UNIT,
  type Language,
  type MetricSeries,
} from '@civic/contract/phone';
import { addHours } from 'date-fns/addHours';
import type { TFunction } from 'i18next';
import { formatAqi } from '../airQuality/formatAqi';
import type { MetricContext, MetricView } from './metricView';

export function buildRevenueView(series: MetricSeries, context: MetricContext): MetricView | null {
  const { t, language } = context;
  const latest = series.at(-1);
  if (!latest) return null;
  const axisUnit = abbreviateRupees(Math.max(...series.map(({ value }) => value))).unit;

  return {
    figure: formatRevenue(t, latest.value),
    qualifier: t('dashboard.revenue.inMonth', { month: formatMonth(latest.label, 'monthWithYear', language) }),
    change: getRevenueChange(series, context),
    unitLabel: t(`dashboard.revenue.units.${axisUnit}`),
    points: series.map(({ label, value }) => ({
      label: formatMonth(label, 'monthWithYear', language),
      axisLabel: formatMonth(label, 'shortMonth', language),
      value: value / RUPEES_PER_UNIT[axisUnit],
      valueText: formatRevenue(t, value),
    })),
  };
}

export function buildEnvironmentView(series: MetricSeries, { t, language, now }: MetricContext): MetricView | null {
  const [earliest] = series;
  const latest = series.at(-1);
  if (!earliest || !latest) return null;
  // A label parses as midnight UTC, which is on the same calendar day in the city.
  const firstDay = new Date(earliest.label);
  const isCurrent = getCityDayOffset(latest.label, now) === 0;

  return {
    figure: String(latest.value),
    qualifier: isCurrent
      ? t('dashboard.environment.today')
      : t('dashboard.environment.onDate', { date: formatCityDate(latest.label, now, language) }),
    unitLabel: t('airQuality.index'),
    // A day without readings becomes a gap, which keeps the time axis even.
    points: Array.from({ length: getCityDayOffset(latest.label, firstDay) + 1 }, (_point, dayOffset) => {
      const value = series.find(({ label }) => getCityDayOffset(label, firstDay) === dayOffset)?.value ?? null;
      return {
        label: formatInstant(addHours(firstDay, dayOffset * 24), 'date', language),
        value,
        valueText: formatAqi(t, value),
      };
    }),
  };
}

function getRevenueChange(series: MetricSeries, { t, language }: MetricContext): MetricView['change'] {
  const [previous, latest] = series.slice(-2);
  if (!latest || !previous?.value) return undefined;
  const percent = Math.round((100 * Math.abs(latest.value - previous.value)) / previous.value);
  if (percent === 0) return undefined;

  const isIncrease = latest.value > previous.value;
  const month = formatMonth(previous.label, 'month', language);
  return {
    isIncrease,
    text: t(isIncrease ? 'dashboard.revenue.increase' : 'dashboard.revenue.decrease', { percent, month }),
  };
}

/** Example: "₹48.2 crore". */
function formatRevenue(t: TFunction, rupees: number): string {
  const { amount, unit } = abbreviateRupees(rupees);
  return t(`dashboard.revenue.amounts.${unit}`, { amount });
}

/** Officials enter the labels. One that is not a month such as "2026-12" is shown as entered. */
function formatMonth(label: string, style: 'shortMonth' | 'month' | 'monthWithYear', language: Language): string {
  return /^\d{4}-(0[1-9]|1[0-2])$/.test(label) ? formatInstant(`${label}-01`, style, language) : label;
}
