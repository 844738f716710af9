import { countCharacters, MIN_DESCRIPTION_LENGTH, normalizeText } from '@civic/contract/phone';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { translateError } from '../../i18n/errorMessages';
import { ActionBar } from '../../ui/ActionBar';
import { Button } from '../../ui/Button';
import { useSubmission } from '../../ui/useSubmission';
import { useIsImportingPhotos } from '../photos/usePhotoImport';
import type { ComplaintFormValues } from './formValues';
import type { ComplaintForm } from './useComplaintForm';

interface SubmitBarProps {
  complaintForm: ComplaintForm;
  label: string;
  readyHint: string | undefined;
}

export function SubmitBar({ complaintForm, label, readyHint }: SubmitBarProps): ReactElement {
  const { t } = useTranslation();
  const missingInput = useWatch({ control: complaintForm.form.control, compute: findMissingInput });
  const isImportingPhotos = useIsImportingPhotos();
  const { startSubmission, isPending, error } = useSubmission(complaintForm.submitForm);

  const missingInputHint = missingInput
    ? t(`reporting.missing.${missingInput}`, { minLength: MIN_DESCRIPTION_LENGTH })
    : undefined;
  const hint = isImportingPhotos ? t('photos.importing') : missingInputHint;
  return (
    <ActionBar hint={hint ?? readyHint} errorMessage={error ? translateError(t, error) : undefined}>
      <Button label={label} isDisabled={hint !== undefined} isBusy={isPending} onPress={startSubmission} />
    </ActionBar>
  );
}

function findMissingInput(
  values: ComplaintFormValues,
): 'category' | 'photo' | 'location' | 'area' | 'description' | null {
  const { kind, category, photoIds, location, areaId, description } = values;
  // A bin's code implies the category and the location, and its note is optional.
  if (kind === 'bin') return null;
  if (category === '') return 'category';
  if (kind === 'sanitation' && photoIds.length === 0) return 'photo';
  if (!location) return 'location';
  if (kind === 'sanitation' && areaId === '') return 'area';
  if (countCharacters(normalizeText(description)) < MIN_DESCRIPTION_LENGTH) return 'description';
  return null;
}
