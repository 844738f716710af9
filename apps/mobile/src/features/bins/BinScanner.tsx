import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { CameraPermissionGate } from '../photos/CameraPermissionGate';
import { ScannerView } from './ScannerView';
import { TypeBinNumberButton } from './TypeBinNumberButton';

/** Gets a bin's code from the camera or, for a damaged label or a denied camera, from the keyboard. */
export function BinScanner({ onCode }: { onCode: (code: string) => void }): ReactElement {
  const { t } = useTranslation();
  const typeButton = <TypeBinNumberButton onCode={onCode} />;
  return (
    <CameraPermissionGate
      header={<ScreenHeader title={t('home.scanBin')} />}
      purpose={t('camera.scanPurpose')}
      alternative={typeButton}
    >
      <ScannerView onScan={onCode} alternative={typeButton} />
    </CameraPermissionGate>
  );
}
