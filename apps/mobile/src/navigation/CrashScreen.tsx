import { DEFAULT_CITY_CONFIG } from '@civic/contract/phone';
import type { ErrorBoundaryProps } from 'expo-router';
import { WrenchIcon } from 'phosphor-react-native/src/icons/Wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmergencyCallButton } from '../features/city/EmergencyCallButton';
import { useRenderErrorReport } from '../monitoring/useRenderErrorReport';
import { ActionBar } from '../ui/ActionBar';
import { Button } from '../ui/Button';
import { HaloIcon } from '../ui/HaloIcon';
import { ScrollScreen } from '../ui/Screen';
import { StateMessage } from '../ui/StateMessage';

/**
 * Can replace the root layout, so it has no session and no query cache. Each child route of the root exports it too,
 * because unmounting the root would stop the delivery of alerts and drafts.
 */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  useRenderErrorReport(error);
  const footer = (
    <ActionBar isPlain>
      <Button label={t('common.retry')} onPress={retry} />
      <EmergencyCallButton phoneNumber={DEFAULT_CITY_CONFIG.emergencyNumber} />
    </ActionBar>
  );
  return (
    <ScrollScreen footer={footer}>
      <StateMessage
        isCentered
        illustration={<HaloIcon icon={WrenchIcon} tone="warning" />}
        title={t('navigation.crashTitle')}
        message={t('navigation.crashMessage')}
      />
    </ScrollScreen>
  );
}
