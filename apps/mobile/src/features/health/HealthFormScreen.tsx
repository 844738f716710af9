import { MAX_OTHER_SYMPTOM_LENGTH } from '@civic/contract/phone';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { translateError } from '../../i18n/errorMessages';
import { ActionBar } from '../../ui/ActionBar';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/fields/TextField';
import { FormScreen } from '../../ui/FormScreen';
import { Notice } from '../../ui/Notice';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { useSubmission } from '../../ui/useSubmission';
import { useCityConfig } from '../city/cityQueries';
import { QuarantineStartField } from './QuarantineStartField';
import { SymptomsField } from './SymptomsField';
import { useHealthForm } from './useHealthForm';

export function HealthFormScreen(): ReactElement {
  const { t } = useTranslation();
  const phoneNumber = useCityConfig().emergencyNumber;
  const { form, isRestored, resetForm, submitForm } = useHealthForm();
  const { startSubmission, isPending, error } = useSubmission(submitForm);

  const footer = (
    <ActionBar
      hint={t(form.formState.errors.quarantineStart ? 'health.missingDate' : 'health.privacy')}
      errorMessage={error ? translateError(t, error) : undefined}
    >
      <Button label={t('health.save')} isBusy={isPending} onPress={startSubmission} />
    </ActionBar>
  );

  return (
    <FormProvider {...form}>
      <FormScreen header={<ScreenHeader title={t('health.formTitle')} />} footer={footer}>
        {isRestored && (
          <Notice
            tone="info"
            icon={ClockCounterClockwiseIcon}
            message={t('reporting.restored')}
            action={{ label: t('reporting.startOver'), onPress: resetForm }}
          />
        )}
        <Notice tone="neutral" icon={InfoIcon} message={t('health.notMonitored', { phoneNumber })} />
        <SymptomsField />
        <TextField
          name="age"
          label={t('health.age')}
          note={t('health.years')}
          inputMode="numeric"
          autoComplete="off"
          returnKeyType="done"
        />
        <QuarantineStartField />
        <TextField
          multiline
          name="otherSymptom"
          label={t('health.otherSymptom')}
          note={t('common.optional')}
          maxCharacterCount={MAX_OTHER_SYMPTOM_LENGTH}
        />
      </FormScreen>
    </FormProvider>
  );
}
