import { KeyboardIcon } from 'phosphor-react-native/src/icons/Keyboard';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { CameraPermissionGate } from '../photos/CameraPermissionGate';
import { BinNumberSheet } from './BinNumberSheet';
import { ScannerView } from './ScannerView';

/** Gets a bin's code from the camera or, for a damaged label or a denied camera, from the keyboard. */
export function BinScanner({ onCode }: { onCode: (code: string) => void }): ReactElement {
  const { t } = useTranslation();
  const [isTyping, setIsTyping] = useState(false);
  const typeButton = (
    <Button variant="secondary" icon={KeyboardIcon} label={t('bins.typeNumber')} onPress={() => setIsTyping(true)} />
  );
  return (
    <>
      <CameraPermissionGate header={<ScreenHeader title={t('home.scanBin')} />} alternative={typeButton}>
        <ScannerView onScan={onCode} alternative={typeButton} />
      </CameraPermissionGate>
      {isTyping && <BinNumberSheet onSubmit={onCode} onClose={() => setIsTyping(false)} />}
    </>
  );
}
