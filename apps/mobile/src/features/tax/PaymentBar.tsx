import { ArrowSquareOutIcon } from 'phosphor-react-native/src/icons/ArrowSquareOut';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../device/deviceServices';
import { ActionBar } from '../../ui/ActionBar';
import { Button } from '../../ui/Button';
import { showToast } from '../../ui/toast';
import { useCityConfig } from '../city/cityQueries';

export function PaymentBar(): ReactElement {
  const { t } = useTranslation();
  const { system } = useDeviceServices();
  const { paymentUrl } = useCityConfig();

  function openPortal(): void {
    if (paymentUrl) system.openUrl(paymentUrl).catch(() => showToast('error', t('tax.portalFailed')));
  }

  return (
    <ActionBar hint={t(paymentUrl ? 'tax.payHint' : 'tax.payNeedsInternet')}>
      <Button icon={ArrowSquareOutIcon} label={t('tax.pay')} isDisabled={!paymentUrl} onPress={openPortal} />
    </ActionBar>
  );
}
