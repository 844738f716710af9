import type { MetricKey } from '@civic/contract/phone';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkCard } from '../../ui/LinkCard';
import { METRIC_TILES } from './metricTiles';

const LINKS = {
  revenue: { titleKey: 'tax.summaryTitle', openScreen: () => router.navigate('/tax-summary') },
  grievances: { titleKey: 'reporting.reportIssue', openScreen: () => router.navigate('/report-issue') },
  toiletFeedback: { titleKey: 'toilets.title', openScreen: () => router.navigate('/toilets') },
  environment: { titleKey: 'airQuality.title', openScreen: () => router.navigate('/air-quality') },
  // Nearby is a tab, which is already on the stack.
  wifi: { titleKey: 'navigation.nearby', openScreen: () => router.dismissTo('/nearby') },
  streetLighting: { titleKey: 'reporting.reportIssue', openScreen: () => router.navigate('/report-issue') },
} as const;

/** Leads from the city's figure to what a resident can do about it. */
export function MetricLink({ metricKey }: { metricKey: MetricKey }): ReactElement {
  const { t } = useTranslation();
  const { titleKey, openScreen } = LINKS[metricKey];

  return (
    <LinkCard
      {...METRIC_TILES[metricKey]}
      title={t(titleKey)}
      description={t(`dashboard.${metricKey}.link`)}
      onPress={openScreen}
    />
  );
}
