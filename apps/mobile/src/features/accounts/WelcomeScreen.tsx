import { spacing } from '@civic/theme';
import { router } from 'expo-router';
import { LighthouseIcon } from 'phosphor-react-native/src/icons/Lighthouse';
import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import { SirenIcon } from 'phosphor-react-native/src/icons/Siren';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../i18n/i18n';
import { useSession } from '../../session/useSession';
import { ActionBar } from '../../ui/ActionBar';
import { BrandScreen } from '../../ui/BrandScreen';
import { Button } from '../../ui/Button';
import { Coastline } from '../../ui/Coastline';
import { Grid } from '../../ui/Grid';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { TileRow } from '../../ui/TileRow';
import { useIsNarrowWindow, useIsShortWindow } from '../../ui/windowSize';
import { useCityConfig } from '../city/cityQueries';
import { EmergencyCallButton } from '../city/EmergencyCallButton';
import { LanguageSwitch } from './LanguageSwitch';
import { RetainedDataNotice } from './RetainedDataNotice';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { isRevoked } = useSession();
  const { emergencyNumber } = useCityConfig();
  const isShortWindow = useIsShortWindow();
  const footer = (
    <ActionBar isPlain={!isShortWindow && !isRevoked}>
      {isRevoked && <Notice tone="warning" message={t('errors.invalidSession')} />}
      <Grid columnCount={isShortWindow ? 2 : 1} minColumnWidth={120}>
        <Button label={t('accounts.signIn')} onPress={() => router.navigate('/sign-in')} />
        <Button variant="secondary" label={t('accounts.register')} onPress={() => router.navigate('/register')} />
      </Grid>
      <EmergencyCallButton phoneNumber={emergencyNumber} />
    </ActionBar>
  );
  return (
    <BrandScreen banner={<WelcomeBanner />} footer={footer}>
      <Column gap={isShortWindow ? 'md' : 'lg'} style={[styles.features, isShortWindow && styles.compactFeatures]}>
        <RetainedDataNotice />
        <TileRow
          icon={MegaphoneIcon}
          tone="warning"
          title={t('welcome.reportTitle')}
          description={t('welcome.reportDescription')}
        />
        <TileRow
          icon={ReceiptIcon}
          tone="primary"
          title={t('welcome.taxTitle')}
          description={t('welcome.taxDescription')}
        />
        <TileRow
          icon={SirenIcon}
          tone="danger"
          title={t('welcome.sosTitle')}
          description={t('welcome.sosDescription')}
        />
      </Column>
    </BrandScreen>
  );
}

function WelcomeBanner(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const language = useLanguage();
  const { cityName, cityNameTelugu } = useCityConfig();
  const isNarrowWindow = useIsNarrowWindow();
  const isShortWindow = useIsShortWindow();
  return (
    <>
      <Column gap={isShortWindow ? 'sm' : 'xxxl'} style={styles.banner}>
        <Row gap="sm" justify="space-between" canWrap>
          <Row gap="sm">
            {!isNarrowWindow && <LighthouseIcon size={26} weight="duotone" color={colors.onHeader} />}
            <Text variant="label" color="onHeader">
              {language === 'te' ? cityNameTelugu : cityName}
            </Text>
          </Row>
          <LanguageSwitch variant="header" />
        </Row>
        <Text role="heading" variant={isShortWindow ? 'title' : 'display'} color="onHeader">
          {t('welcome.headline')}
        </Text>
      </Column>
      {isShortWindow ? (
        <Coastline style={styles.compactCoastline} />
      ) : (
        <Coastline zoom={1.35} style={styles.coastline} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.xl, paddingTop: spacing.lg },
  coastline: { marginTop: -spacing.md },
  compactCoastline: { marginTop: -spacing.xxxl },
  features: { paddingTop: spacing.xl, paddingHorizontal: spacing.xs },
  compactFeatures: { paddingTop: spacing.sm },
});
