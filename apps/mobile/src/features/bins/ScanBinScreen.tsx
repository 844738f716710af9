import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useDeviceServices } from '../../device/deviceServices';
import { DraftEditGuard } from '../reporting/DraftEditGuard';
import { useComplaintForm } from '../reporting/useComplaintForm';
import { BinComplaintForm } from './BinComplaintForm';
import { BinScanner } from './BinScanner';

export function ScanBinScreen(): ReactElement {
  const { system } = useDeviceServices();
  const complaintForm = useComplaintForm({ kind: 'bin' });
  const { value: code, onChange } = useController({ control: complaintForm.form.control, name: 'qrPayload' }).field;

  /** A scanned code is only ever sent to the server. It is never opened as a URL. */
  function acceptCode(scannedCode: string): void {
    system.playHaptic('tick');
    // An earlier position belongs to the previous code.
    complaintForm.form.setValue('location', null);
    onChange(scannedCode);
  }

  if (code === '') {
    return (
      <>
        <BinScanner onCode={acceptCode} />
        <DraftEditGuard complaintForm={complaintForm} />
      </>
    );
  }
  return (
    <BinComplaintForm code={code} complaintForm={complaintForm} onCode={acceptCode} onScanAgain={() => onChange('')} />
  );
}
