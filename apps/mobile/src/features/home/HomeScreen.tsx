import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BrandScreen } from '../../ui/BrandScreen';
import { Grid } from '../../ui/Grid';
import { Section } from '../../ui/Section';
import { StaleDataNotice } from '../../ui/StaleDataNotice';
import { AirQualityStat } from '../airQuality/AirQualityStat';
import { useComplaintList } from '../complaints/complaintQueries';
import { SosHomeNotices } from '../sos/SosHomeNotices';
import { TaxDueStat } from '../tax/TaxDueStat';
import { BANNER_OVERLAP_STYLE, HomeBanner } from './HomeBanner';
import { LatestComplaint } from './LatestComplaint';
import { ReportingTiles } from './ReportingTiles';
import { ServiceTiles } from './ServiceTiles';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return (
    <BrandScreen banner={<HomeBanner />} onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
      <View style={BANNER_OVERLAP_STYLE}>
        <Grid columnCount={2} minColumnWidth={120}>
          <AirQualityStat />
          <TaxDueStat />
        </Grid>
      </View>
      <SosHomeNotices />
      <ConnectionNotice />
      <Section title={t('home.tellCity')}>
        <ReportingTiles />
      </Section>
      <LatestComplaint />
      <ServiceTiles />
    </BrandScreen>
  );
}

/** A component of its own, so that the query does not re-render the screen. */
function ConnectionNotice(): ReactElement {
  return <StaleDataNotice query={useComplaintList('all').listQuery} />;
}
