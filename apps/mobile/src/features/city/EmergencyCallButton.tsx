import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { useDialer } from '../../ui/useDialer';

export function EmergencyCallButton({ phoneNumber }: { phoneNumber: string }): ReactElement {
  const { t } = useTranslation();
  const dialNumber = useDialer();
  return (
    <Button
      isCompact
      variant="dangerText"
      label={t('navigation.emergencyCall', { phoneNumber })}
      onPress={() => dialNumber(phoneNumber)}
    />
  );
}
