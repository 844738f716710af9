import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { GpsFixIcon } from 'phosphor-react-native/src/icons/GpsFix';
import type { ReactElement, ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../device/deviceServices';
import { useIsAskingPermission } from '../../device/permission';
import { FormScreen } from '../../ui/FormScreen';
import { Notice } from '../../ui/Notice';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { DraftEditGuard } from './DraftEditGuard';
import { SubmitBar } from './SubmitBar';
import type { ComplaintForm } from './useComplaintForm';

interface ComplaintFormScreenProps {
  complaintForm: ComplaintForm;
  title: string;
  submitLabel: string;
  /** A line above the enabled button. */
  submitHint?: string;
  /** The fields. */
  children: ReactNode;
}

export function ComplaintFormScreen({
  complaintForm,
  title,
  submitLabel,
  submitHint,
  children,
}: ComplaintFormScreenProps): ReactElement {
  const { t } = useTranslation();
  const { form, isRestored, resetForm } = complaintForm;
  const isAskingLocation = useIsAskingPermission(useDeviceServices().location);
  const category = useWatch({ control: form.control, name: 'category' });
  return (
    <FormProvider {...form}>
      <FormScreen
        header={<ScreenHeader title={title} />}
        footer={<SubmitBar complaintForm={complaintForm} label={submitLabel} readyHint={submitHint} />}
        // A choice collapses the category grid, which would leave the next field above the visible area.
        scrollResetKey={category}
      >
        {/* The location field can be below the visible area, and the system's dialog covers the middle. */}
        {isAskingLocation && <Notice tone="info" icon={GpsFixIcon} message={t('location.purpose')} />}
        {isRestored && (
          <Notice
            tone="info"
            icon={ClockCounterClockwiseIcon}
            message={t('reporting.restored')}
            action={{ label: t('reporting.startOver'), onPress: resetForm }}
          />
        )}
        {children}
      </FormScreen>
      <DraftEditGuard complaintForm={complaintForm} />
    </FormProvider>
  );
}
