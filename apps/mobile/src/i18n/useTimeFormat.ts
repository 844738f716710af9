import {
  formatCityDate,
  formatCityDateTime,
  formatCityTime,
  getCityDayOffset,
  type Instant,
  roundDuration,
} from '@civic/contract/phone';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';
import { useNow } from '../device/useNow';
import { useLanguage } from './i18n';

interface TimeFormat {
  now: Date;
  /** "5 Jan, 2:10 pm" */
  formatDateTime: (instant: Instant) => string;
  /** "9:12 am" for today, otherwise "5 Jan, 2:10 pm". */
  formatRecentTime: (instant: Instant) => string;
  /** "Just now", "9:12 am", "Yesterday" or "5 Jan". */
  formatListDate: (instant: Instant) => string;
  /** "9:41 am today", "9:41 am tomorrow" or "12 Jan, 9:41 am". */
  formatDeadline: (instant: Instant) => string;
  /** The time between now and `instant`, in either direction: "40 min", "2 h" or "3 days". */
  formatTimeDistance: (instant: Instant) => string;
}

/** Formats instants in the city's time zone and the app's language. */
export function useTimeFormat(): TimeFormat {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();

  function formatTime(instant: Instant): string {
    return formatCityTime(instant, language);
  }

  function formatDateTime(instant: Instant): string {
    return formatCityDateTime(instant, now, language);
  }

  function formatRecentTime(instant: Instant): string {
    return getCityDayOffset(instant, now) === 0 ? formatTime(instant) : formatDateTime(instant);
  }

  function formatListDate(instant: Instant): string {
    const dayOffset = getCityDayOffset(instant, now);
    if (differenceInMinutes(now, instant) === 0) return t('time.justNow');
    if (dayOffset === 0) return formatTime(instant);
    return dayOffset === -1 ? t('time.yesterday') : formatCityDate(instant, now, language);
  }

  function formatDeadline(instant: Instant): string {
    const dayOffset = getCityDayOffset(instant, now);
    if (dayOffset !== 0 && dayOffset !== 1) return formatDateTime(instant);
    return t(dayOffset === 0 ? 'time.todayAt' : 'time.tomorrowAt', { time: formatTime(instant) });
  }

  function formatTimeDistance(instant: Instant): string {
    const { count, unit } = roundDuration(Math.abs(differenceInMilliseconds(instant, now)));
    return t(`time.${unit}`, { duration: count });
  }

  return { now, formatDateTime, formatRecentTime, formatListDate, formatDeadline, formatTimeDistance };
}
