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
import { OtherAlerts } from './OtherAlerts';
import { SmsRecipientNotice } from './SmsRecipientNotice';

export function SosAlertScreen(): ReactElement {
  const { t } = useTranslation();
  const { alert, isSessionRevoked } = useSosState();
  const closeSos = useCloseSos();
  // The automatic SMS can select another alert while the sheet is open.
  const [idToCancel, setIdToCancel] = useState<string>();

  if (!alert) return <Redirect href="/sos-picker" />;

  const { id, receipt } = alert;
  const phase = getPhase(alert);
  const canDismiss = phase === 'notDelivered' && !isSessionRevoked;
  return (
    <ScrollScreen
      scrollResetKey={`${id} ${phase}`}
      footer={<AlertActions alert={alert} onCancel={() => setIdToCancel(id)} />}
    >
      <View style={styles.backButton}>
        <IconButton icon={ArrowLeftIcon} label={t('common.back')} onPress={closeSos} />
      </View>
      <AlertHeadline alert={alert} />
      {isBeingSent(alert) && <DeliveryProgressCard alert={alert} />}
      <OpenAlertNotice alert={alert} />
      {isActive(alert) && <SmsRecipientNotice />}
      {isActive(alert) && !isBeingSent(alert) && <LocationNotice alert={alert} />}
      {!isActive(alert) && <AlertBanners />}
      {receipt && <AlertIdCard receipt={receipt} />}
      <AlertDetailsCard alert={alert} />
      {canDismiss && (
        <Button isCompact variant="text" label={t('sos.noLongerNeeded')} onPress={() => setIdToCancel(id)} />
      )}
      {isActive(alert) && <OtherAlerts selectedId={id} />}
      {idToCancel !== undefined && <CancelSheet id={idToCancel} onClose={() => setIdToCancel(undefined)} />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ backButton: { position: 'absolute', top: spacing.xs, left: 6, zIndex: 1 } });
