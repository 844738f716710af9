import { useQuery } from '@tanstack/react-query';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../device/deviceServices';
import { deleteRetainedData, hasRetainedData } from '../../session/retainedData';
import { useSession } from '../../session/useSession';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { Notice } from '../../ui/Notice';

/** Lets a guest delete what revoked sessions have left on the phone. */
export function RetainedDataNotice(): ReactElement | null {
  const { t } = useTranslation();
  const deviceServices = useDeviceServices();
  const { endSession } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const { data: hasData, refetch } = useQuery({
    queryKey: ['hasRetainedData'],
    queryFn: () => hasRetainedData(deviceServices),
    gcTime: 0,
  });
  if (!hasData) return null;

  async function deleteData(): Promise<void> {
    // Stops the SOS sender of a session that was revoked in this run, which could store its alert again.
    await endSession();
    await deleteRetainedData(deviceServices);
    await refetch();
  }

  return (
    <>
      <Notice
        tone="info"
        icon={DeviceMobileIcon}
        message={t('drafts.retained')}
        action={{ label: t('drafts.delete'), onPress: () => setIsConfirming(true) }}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('drafts.deleteTitle')}
          message={t('drafts.deleteRetainedMessage')}
          confirmLabel={t('drafts.confirmDelete')}
          onConfirm={deleteData}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
