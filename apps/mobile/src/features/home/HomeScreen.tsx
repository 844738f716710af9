import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BrandScreen } from '../../ui/BrandScreen';
import { LinkCard } from '../../ui/LinkCard';
import { BANNER_OVERLAP_STYLE, HomeBanner } from './HomeBanner';
import { LatestComplaint } from './LatestComplaint';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return (
    <BrandScreen banner={<HomeBanner />} onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
      <View style={BANNER_OVERLAP_STYLE}>
        <LinkCard
          icon={MegaphoneIcon}
          tone="warning"
          title={t('reporting.reportIssue')}
          description={t('home.reportDescription')}
          onPress={() => router.navigate('/report-issue')}
        />
      </View>
      <LatestComplaint />
      <LinkCard
        icon={ClipboardTextIcon}
        tone="primary"
        title={t('complaints.title')}
        description={t('home.complaintsDescription')}
        onPress={() => router.navigate('/complaints')}
      />
    </BrandScreen>
  );
}
