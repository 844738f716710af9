import { hasErrorCode } from '@civic/contract/phone';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { QrCodeIcon } from 'phosphor-react-native/src/icons/QrCode';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../ui/ActionBar';
import { Button } from '../../ui/Button';
import { HaloIcon } from '../../ui/HaloIcon';
import { ScrollScreen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { StateMessage } from '../../ui/StateMessage';
import { PhotosField } from '../photos/PhotosField';
import { ComplaintFormScreen } from '../reporting/ComplaintFormScreen';
import { DescriptionField } from '../reporting/DescriptionField';
import { DraftEditGuard } from '../reporting/DraftEditGuard';
import type { ComplaintForm } from '../reporting/useComplaintForm';
import { BinLocationField } from './BinLocationField';
import { EarlierBinComplaint } from './EarlierBinComplaint';
import { TypeBinNumberButton } from './TypeBinNumberButton';
import { useBinQuery } from './useBinQuery';

interface BinComplaintFormProps {
  code: string;
  complaintForm: ComplaintForm;
  onCode: (code: string) => void;
  onScanAgain: () => void;
}

/** The form is usable before the server has answered. Only the server's refusal replaces it. */
export function BinComplaintForm({ code, complaintForm, onCode, onScanAgain }: BinComplaintFormProps): ReactElement {
  const { t } = useTranslation();
  const { data: bin, error, isPending } = useBinQuery(code);
  const isUnknown = hasErrorCode(error, 'binNotFound') || hasErrorCode(error, 'invalidInput');

  if (isUnknown || bin?.recentComplaint) {
    const footer = (
      <ActionBar isPlain>
        <Button
          variant={isUnknown ? 'primary' : 'secondary'}
          icon={QrCodeIcon}
          label={t('bins.scanAgain')}
          onPress={onScanAgain}
        />
        {isUnknown && <TypeBinNumberButton onCode={onCode} />}
      </ActionBar>
    );
    return (
      <ScrollScreen header={<ScreenHeader title={t('home.scanBin')} />} footer={footer}>
        {isUnknown ? (
          <StateMessage
            isCentered
            illustration={<HaloIcon icon={QrCodeIcon} tone="warning" />}
            title={t('errors.binNotFound')}
            message={t('bins.unknownMessage')}
          />
        ) : (
          <>
            <StateMessage
              illustration={<HaloIcon icon={CheckIcon} tone="info" />}
              title={t('bins.reportedTitle')}
              message={t('errors.binAlreadyReported')}
            />
            <EarlierBinComplaint code={code} />
          </>
        )}
        <DraftEditGuard complaintForm={complaintForm} />
      </ScrollScreen>
    );
  }
  return (
    <ComplaintFormScreen
      complaintForm={complaintForm}
      title={t('home.scanBin')}
      submitLabel={t('bins.submit')}
      submitHint={bin && t('bins.routing', { wardNo: bin.wardNo })}
    >
      <BinLocationField bin={bin} isChecking={isPending} />
      <DescriptionField label={t('bins.note')} note={t('common.optional')} placeholder={t('bins.notePlaceholder')} />
      <PhotosField />
      <Button isCompact variant="text" icon={QrCodeIcon} label={t('bins.scanAgain')} onPress={onScanAgain} />
    </ComplaintFormScreen>
  );
}
