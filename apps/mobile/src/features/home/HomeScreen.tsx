import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '../../device/useIsOnline';
import { BrandScreen } from '../../ui/BrandScreen';
import { ConnectionNotice } from '../../ui/ConnectionNotice';
import { Grid } from '../../ui/Grid';
import { Section } from '../../ui/Section';
import { StaleDataNotice } from '../../ui/StaleDataNotice';
import { AirQualityStat } from '../airQuality/AirQualityStat';
import { useComplaintList } from '../complaints/complaintQueries';
import { RECENT_LOCATION_QUERY_KEY } from '../location/useCurrentLocation';
import { SosHomeNotices } from '../sos/SosHomeNotices';
import { TaxDueStat } from '../tax/TaxDueStat';
import { BANNER_OVERLAP_STYLE, HomeBanner } from './HomeBanner';
import { LatestComplaint } from './LatestComplaint';
import { ReportingTiles } from './ReportingTiles';
import { ServiceTiles } from './ServiceTiles';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  /** Leaves out the GPS fix, for which the indicator could spin for 90 s. */
  function refetchQueries(): Promise<void> {
    return queryClient.refetchQueries({
      type: 'active',
      predicate: ({ queryKey }) => queryKey[0] !== RECENT_LOCATION_QUERY_KEY,
    });
  }

  return (
    <BrandScreen banner={<HomeBanner />} onRefresh={refetchQueries}>
      <View style={BANNER_OVERLAP_STYLE}>
        <Grid columnCount={2} minColumnWidth={120}>
          <AirQualityStat />
          <TaxDueStat />
        </Grid>
      </View>
      <SosHomeNotices />
      <ConnectionStatus />
      <Section title={t('home.tellCity')}>
        <ReportingTiles />
      </Section>
      <LatestComplaint />
      <ServiceTiles />
    </BrandScreen>
  );
}

/** A component of its own, so that the query does not re-render the screen. */
function ConnectionStatus(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { listQuery } = useComplaintList('all');

  if (listQuery.isLoadingError) return <ConnectionNotice message={t(isOnline ? 'home.loadFailed' : 'home.offline')} />;
  return <StaleDataNotice query={listQuery} />;
}
