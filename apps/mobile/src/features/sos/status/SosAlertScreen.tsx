import { spacing } from '@civic/theme';
import { Redirect } from 'expo-router';
import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { ScrollScreen } from '../../../ui/Screen';
import { AlertBanners } from '../AlertBanners';
import { getPhase, isActive, isBeingSent } from '../delivery/localAlert';
import { useCloseSos } from '../useCloseSos';
import { useSosState } from '../useSos';
import { AlertActions } from './AlertActions';
import { AlertDetailsCard } from './AlertDetailsCard';
import { AlertHeadline } from './AlertHeadline';
import { AlertIdCard } from './AlertIdCard';
import { CancelSheet } from './CancelSheet';
import { DeliveryProgressCard } from './DeliveryProgressCard';
import { LocationNotice } from './LocationNotice';
import { OpenAlertNotice } from './OpenAlertNotice';

export function SosAlertScreen(): ReactElement {
  const { t } = useTranslation();
  const { alert, isSessionRevoked } = useSosState();
  const closeSos = useCloseSos();
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);

  if (!alert) return <Redirect href="/sos-picker" />;

  function openCancelSheet(): void {
    setIsConfirmingCancel(true);
  }

  const { receipt, isCancelRequested } = alert;
  const phase = getPhase(alert);
  const canDismiss = phase === 'notDelivered' && !isSessionRevoked;
  return (
    <ScrollScreen
      scrollResetKey={`${alert.id} ${phase}`}
      footer={<AlertActions alert={alert} onCancel={openCancelSheet} />}
    >
      <View style={styles.backButton}>
        <IconButton icon={ArrowLeftIcon} label={t('common.back')} onPress={closeSos} />
      </View>
      <AlertHeadline alert={alert} />
      {isBeingSent(alert) && <DeliveryProgressCard alert={alert} />}
      {receipt && isActive(alert) && <OpenAlertNotice receipt={receipt} isCancelRequested={isCancelRequested} />}
      {isActive(alert) && !isBeingSent(alert) && <LocationNotice alert={alert} />}
      {!isActive(alert) && <AlertBanners />}
      {receipt && <AlertIdCard receipt={receipt} />}
      <AlertDetailsCard alert={alert} />
      {canDismiss && <Button isCompact variant="text" label={t('sos.noLongerNeeded')} onPress={openCancelSheet} />}
      {isConfirmingCancel && <CancelSheet id={alert.id} onClose={() => setIsConfirmingCancel(false)} />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ backButton: { position: 'absolute', top: spacing.xs, left: 6, zIndex: 1 } });
