import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../device/useIsOnline';
import { useTimeFormat } from '../i18n/useTimeFormat';
import { ConnectionNotice } from './ConnectionNotice';

interface StaleDataNoticeProps {
  query: { isError: boolean; dataUpdatedAt: number };
}

/** Gives the age of cached data while the phone is offline or the latest refresh has failed. */
export function StaleDataNotice({ query }: StaleDataNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatRecentTime } = useTimeFormat();
  const isOnline = useIsOnline();
  if (query.dataUpdatedAt === 0 || (isOnline && !query.isError)) return null;

  const time = formatRecentTime(new Date(query.dataUpdatedAt));
  return <ConnectionNotice message={t(isOnline ? 'common.refreshFailed' : 'common.offline', { time })} />;
}
