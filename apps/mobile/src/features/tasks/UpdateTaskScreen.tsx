import { MAX_REMARK_LENGTH, resolutionCodeSchema, type StatusUpdateContent } from '@civic/contract/phone';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { translateError } from '../../i18n/errorMessages';
import { ActionBar } from '../../ui/ActionBar';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ChipGroup } from '../../ui/Chip';
import { Field } from '../../ui/fields/Field';
import { TextField } from '../../ui/fields/TextField';
import { FormScreen } from '../../ui/FormScreen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { TileRow } from '../../ui/TileRow';
import { useSubmission } from '../../ui/useSubmission';
import { getCategoryTile } from '../city/categoryTiles';
import { useCategoryName, useLandmarkAddressLabel } from '../city/cityLabels';
import { ComplaintPlaceholderScreen } from '../complaints/ComplaintPlaceholderScreen';
import { PhotosField } from '../photos/PhotosField';
import { useIsImportingPhotos } from '../photos/usePhotoImport';
import { getUpdatableReports, type Task } from './groupTasks';
import { useTask } from './useTask';
import { type UpdateFormValues, useUpdateForm } from './useUpdateForm';

export function UpdateTaskScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ id: string; status: string }>();
  const status = params.status === 'InProgress' ? 'InProgress' : 'Resolved';
  const { task, detailQuery } = useTask(params.id);
  // The update applies to the task as the official saw it. The server refuses it if the task has changed since.
  const [initialTask, setInitialTask] = useState(task);
  if (task && !initialTask) setInitialTask(task);
  return initialTask ? (
    <UpdateForm task={initialTask} status={status} />
  ) : (
    <ComplaintPlaceholderScreen query={detailQuery} unavailableMessage={t('tasks.notAssigned')} />
  );
}

function UpdateForm({ task, status }: { task: Task; status: StatusUpdateContent['status'] }): ReactElement {
  const { t } = useTranslation();
  const [report] = task.reports;
  const categoryName = useCategoryName(report);
  const addressLabel = useLandmarkAddressLabel(report);
  const { form, submitForm } = useUpdateForm(task, status);
  const { startSubmission, isPending, error } = useSubmission(submitForm);
  const isImportingPhotos = useIsImportingPhotos();
  const reportCount = getUpdatableReports(task, status).length;
  const scopeHint = reportCount > 1 ? t('tasks.appliesToAll', { reportCount }) : undefined;

  const footer = (
    <ActionBar
      hint={isImportingPhotos ? t('photos.importing') : scopeHint}
      errorMessage={error ? translateError(t, error) : undefined}
    >
      <Button
        label={t(`tasks.actions.${status}`)}
        isDisabled={isImportingPhotos}
        isBusy={isPending}
        onPress={startSubmission}
      />
    </ActionBar>
  );
  return (
    <FormProvider {...form}>
      <FormScreen header={<ScreenHeader title={t(`tasks.actions.${status}`)} />} footer={footer}>
        <Card>
          <TileRow
            {...getCategoryTile(report.category)}
            title={report.binId ? t('bins.name', { binId: report.binId }) : categoryName}
            description={addressLabel}
          />
        </Card>
        {status === 'Resolved' && <OutcomeField />}
        <TextField
          multiline
          name="remark"
          label={t('tasks.remark')}
          note={status === 'InProgress' ? t('common.optional') : undefined}
          hint={t('tasks.remarkHint')}
          maxCharacterCount={MAX_REMARK_LENGTH}
        />
        <PhotosField maxCount={1} label={t('tasks.photo')} note={t('common.optional')} />
      </FormScreen>
    </FormProvider>
  );
}

function OutcomeField(): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController<UpdateFormValues, 'resolutionCode'>({ name: 'resolutionCode' }).field;
  const options = resolutionCodeSchema.options.map((code) => ({ value: code, label: t(`tasks.outcomes.${code}`) }));
  return (
    <Field label={t('tasks.outcome')}>
      <ChipGroup label={t('tasks.outcome')} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
